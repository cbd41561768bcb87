import { createContext, use } from 'react';
import { useSelector } from 'react-redux';

import type { FamilyCore } from '../runtime/core';
import type { FamilyRuntime } from '../runtime/familyHost';
import type { FamilyServices } from '../runtime/services';
import type { FamilyState } from './store';

export const RuntimeContext = createContext<FamilyRuntime | null>(null);

export const useFamilySelector = useSelector.withTypes<FamilyState>();

export function useCore(): FamilyCore {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useCore requires a RuntimeContext provider');
  return runtime.core;
}

export function useServices(): FamilyServices {
  const services = use(RuntimeContext)?.services;
  if (!services) throw new Error('useServices requires a signed-in account');
  return services;
}
