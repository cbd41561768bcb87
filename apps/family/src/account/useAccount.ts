import type { Account } from '@kinbell/domain';

import { useFamilySelector } from '../state/hooks';
import { selectAccount } from './accountSlice';

export function useAccount(): Account {
  const account = useFamilySelector(selectAccount);
  if (!account) throw new Error('useAccount requires a signed-in account');
  return account;
}
