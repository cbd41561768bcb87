import { expect, it } from 'vitest';

import { settingsChanged } from '../../apps/tablet/src/device/deviceSlice';
import { createTestCircle, createTestReminder } from '../fixtures/circles';
import { setUpPreviewSession } from './setUpPreviewSession';

const VIEWPORTS = [
  { width: 960, height: 600 },
  { width: 800, height: 1280 },
  { width: 1280, height: 800 },
];
const MAX_LENGTH_TITLE = 'Tomar la hidroclorotiazida y medirse la presión con el reloj';
const MAX_LENGTH_NOTE = ''.padEnd(200, 'Una pastilla blanca con un vaso de agua. ');
const POLL_OPTIONS = { timeout: 5000 };

const session = setUpPreviewSession();

/** Opens an offline tablet with a failing setup check, in Spanish at the XL text size. */
async function openWorstCaseTablet() {
  const circle = await createTestCircle(session.server);
  await createTestReminder(circle, { title: MAX_LENGTH_TITLE, note: MAX_LENGTH_NOTE });
  const tablet = await session.openTablet({ circle, viewport: VIEWPORTS[0] });
  await tablet.getByRole('timer').waitFor();
  await tablet.waitForFunction(
    () => kinbell.host.getState().runtime.services.connection.socket.connected
  );
  await tablet.evaluate(
    action => {
      const { services } = kinbell.host.getState().runtime;
      kinbell.adapters.deviceSetup.failingChecks.add('screenLock');
      services.connection.socket.disconnect();
      services.store.dispatch(action);
    },
    settingsChanged({ locale: 'es', textSize: 'XL' })
  );
  await tablet.getByText(/^Sin internet/).waitFor();
  await tablet.getByRole('button', { name: 'Configurar' }).waitFor();
  return tablet;
}

/** Lists the text of each view whose content extends outside it. Runs in the page. */
function listOverflowingViews() {
  // The clock's touch target extends 8 px outside the header.
  const tolerancePx = 8;
  return [...document.querySelectorAll('#root div, #root button')]
    .filter(view => getComputedStyle(view).overflow === 'visible')
    .filter(
      view =>
        view.scrollHeight > view.clientHeight + tolerancePx ||
        view.scrollWidth > view.clientWidth + tolerancePx
    )
    .map(view => view.textContent);
}

async function expectNoOverflow(tablet) {
  for (const viewport of VIEWPORTS) {
    await tablet.setViewportSize(viewport);
    await tablet.evaluate(() => new Promise(requestAnimationFrame));
    await expect.poll(() => tablet.evaluate(listOverflowingViews), POLL_OPTIONS).toEqual([]);
  }
}

it('fits Home in every viewport', async () => {
  await expectNoOverflow(await openWorstCaseTablet());
});

it('fits the alert in every viewport', async () => {
  const tablet = await openWorstCaseTablet();
  await session.advanceToTime('08:00');
  await tablet.getByRole('alert').waitFor();
  await expectNoOverflow(tablet);
});

it('scrolls a long note with a tap', async () => {
  const tablet = await openWorstCaseTablet();
  await session.advanceToTime('08:00');
  const getNoteTop = async () => (await tablet.getByText(MAX_LENGTH_NOTE).boundingBox()).y;
  const initialTop = await getNoteTop();
  await tablet.getByRole('button', { name: 'Bajar' }).click();
  await expect.poll(getNoteTop, POLL_OPTIONS).toBeLessThan(initialTop);
});
