import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { speakTranscript } from './previewSession';
import { setUpPreviewSession } from './setUpPreviewSession';

const session = setUpPreviewSession();

it('acceptance checks 1 to 4: sign up, pair, save a reminder and confirm it by voice', async () => {
  const tablet = await session.openTablet();
  const phone = await session.openPhone();

  await phone.getByRole('button', { name: 'Create account' }).click();
  await phone.getByRole('textbox', { name: 'Your name' }).fill('Ana');
  await phone.getByRole('textbox', { name: 'Email' }).fill(`${randomUUID()}@example.com`);
  await phone.getByRole('textbox', { name: 'Password' }).fill(randomUUID());
  await phone.getByRole('button', { name: 'Create account' }).click();

  await phone.getByRole('button', { name: 'Add tablet' }).click();
  await phone
    .getByLabel('Code on the tablet')
    .fill(await tablet.getByText(/^\d{3} \d{3}$/).innerText());
  await phone.getByLabel('Who is the tablet for?').fill('Rosa');
  await phone.getByRole('button', { name: 'Connect' }).click();
  await tablet.getByText('No reminders yet').waitFor();

  await phone.getByRole('tab', { name: 'Reminders' }).click();
  await phone.getByRole('button', { name: 'New reminder' }).click();
  await phone.getByLabel('Title').fill('Blood pressure pill');
  await phone.getByRole('button', { name: 'Add a time' }).click();
  await phone.getByLabel('Time', { exact: true }).fill('08:00');
  await phone.getByRole('button', { name: 'OK' }).click();
  await session.advanceToTime('07:58');
  await phone.getByRole('button', { name: 'Save' }).click();
  await tablet.getByText(/^00:01:\d\d$/).waitFor();

  await session.advanceToTime('08:00');
  await speakTranscript(tablet, 'done');
  expect(await tablet.evaluate(() => kinbell.adapters.synthesizer.listTexts()[0])).toBe(
    'Rosa, here is your reminder: Blood pressure pill. Have you done it?'
  );

  await phone.getByRole('tab', { name: 'Today' }).click();
  expect(
    await phone
      .getByText(/Done by voice/)
      .first()
      .innerText()
  ).toMatch(/8:00/);
});
