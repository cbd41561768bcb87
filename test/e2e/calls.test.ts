import { expect, it } from 'vitest';

import { createTestCircle, createTestReminder, listTestOccurrences } from '../fixtures/circles';
import { setUpPreviewSession } from './setUpPreviewSession';

const MIN_FRAME_COUNT = 10;

const session = setUpPreviewSession();

function waitForConnection(page) {
  return page.waitForFunction(
    () => window.kinbell?.host.getState().runtime?.services?.connection.socket.connected
  );
}

async function initiateCall(circle) {
  const phone = await session.openPhone({ account: circle.owner });
  await waitForConnection(phone);
  await phone.getByRole('button', { name: 'Call Rosa' }).click();
  return phone;
}

async function connectCall(circle) {
  const tablet = await session.openTablet({ circle });
  await waitForConnection(tablet);
  const phone = await initiateCall(circle);
  await tablet.getByRole('heading', { name: 'Ana' }).waitFor();
  await tablet.getByRole('button', { name: 'Answer' }).click();
  await tablet.getByTestId('remoteVideo').waitFor();
  return { phone, tablet };
}

function getDecodedFrameCount(page) {
  return page
    .getByTestId('remoteVideo')
    .evaluate(video => video.getVideoPlaybackQuality().totalVideoFrames);
}

it('acceptance check 7: Call rings the tablet, and Answer connects two-way video', async () => {
  const { phone, tablet } = await connectCall(await createTestCircle(session.server));
  for (const page of [phone, tablet]) {
    await expect.poll(() => getDecodedFrameCount(page)).toBeGreaterThan(MIN_FRAME_COUNT);
  }
});

it('confirms a reminder from its banner without ending the call', async () => {
  const circle = await createTestCircle(session.server);
  await createTestReminder(circle);
  await session.advanceToTime('08:00');
  const { tablet } = await connectCall(circle);

  const banner = tablet.getByRole('alert').filter({ hasText: 'Blood pressure pill' });
  await banner.getByRole('button', { name: 'Done' }).click();

  await expect
    .poll(() => listTestOccurrences(circle))
    .toMatchObject([{ state: 'done', confirmedBy: 'tap' }]);
  expect(await tablet.getByTestId('remoteVideo').isVisible()).toBe(true);
});

it('shows a call to an offline tablet as missed on the dashboard', async () => {
  const phone = await initiateCall(await createTestCircle(session.server));
  await phone.getByText('The tablet is offline. It may be turned off').waitFor();
  await phone.getByRole('button', { name: 'Close' }).click();
  expect(await phone.getByText(/From Ana/).innerText()).toMatch(
    /^7:0\d\sAM · From Ana · Tablet offline$/
  );
});
