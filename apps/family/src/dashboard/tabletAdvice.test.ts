import { HOUR_MS, SETUP_CHECKS, toInstant } from '@kinbell/domain';
import { expect, it } from 'vitest';

import { buildTabletTime } from '../../../../test/fixtures/dashboard';
import { buildReminder, parseTime } from '../../../../test/fixtures/reminders';
import { normalizeSpaces } from '../../../../test/fixtures/text';
import { listAdvice } from './tabletAdvice';

const OFFLINE_DEVICE = { lastSeenAt: toInstant(parseTime('07:40')) };

/** Lists the advice at 12:00 for a circle that needs none unless the arguments change it. */
function listTitles({ device = {}, seesConfirmations = true, ...input } = {}) {
  const circle = {
    device: device && {
      lastSeenAt: toInstant(parseTime('11:59')),
      clockOffsetMs: 900,
      setupStatus: null,
      ...device,
    },
    members: [{ role: 'owner', displayName: 'Ana', seesConfirmations }],
  };
  const advice = listAdvice(
    { circle, unsyncedReminders: [], isPhoneConnected: true, ...input },
    buildTabletTime('12:00')
  );
  return advice.map(({ title }) => normalizeSpaces(title));
}

it('is empty for a working tablet', () => {
  expect(listTitles()).toEqual([]);
});

it('reports a circle without a tablet', () => {
  expect(listTitles({ device: null })).toEqual(["Reminders can't ring without a tablet"]);
});

it('reports a tablet without a recent heartbeat', () => {
  expect(listTitles({ device: OFFLINE_DEVICE })).toEqual(['Tablet offline since today at 7:40 AM']);
});

it('does not report the tablet as offline while the phone is', () => {
  expect(listTitles({ device: OFFLINE_DEVICE, isPhoneConnected: false })).toEqual([]);
});

it('reports a wrong clock with its direction', () => {
  expect(listTitles({ device: { clockOffsetMs: -HOUR_MS } })).toEqual([
    "The tablet's clock is 1 hour slow",
  ]);
});

it.each(SETUP_CHECKS)('reports a failed %s check', check => {
  expect(listTitles({ device: { setupStatus: { [check]: false } } })).toEqual([
    "The tablet's setup isn't finished",
  ]);
});

it('counts only the changes that have been unsynced for a minute', () => {
  const unsyncedReminders = ['11:59', '12:00'].map(time =>
    buildReminder({ updatedAt: toInstant(parseTime(time)) })
  );
  expect(listTitles({ unsyncedReminders })).toEqual(["1 change hasn't reached the tablet"]);
});

it('reports a circle in which nobody has seesConfirmations', () => {
  expect(listTitles({ seesConfirmations: false })).toEqual([
    'Nobody is told about missed reminders',
  ]);
});
