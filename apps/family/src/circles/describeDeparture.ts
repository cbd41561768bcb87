import { type CircleDetails, findNextOwner, type Locale } from '@kinbell/domain';

import { memberMessages } from '../locales/memberMessages';

/** Says what happens to `circle` when `accountId` leaves it or deletes its account. */
export function describeDeparture(
  circle: CircleDetails,
  accountId: string,
  locale: Locale
): string {
  const t = memberMessages.getTranslator(locale);
  if (circle.ownerId !== accountId) return t('memberDeparture');
  const nextOwner = findNextOwner(circle);
  return nextOwner ? t('ownerDeparture', { name: nextOwner.displayName }) : t('circleDeletion');
}
