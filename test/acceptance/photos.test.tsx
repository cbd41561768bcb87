import { DAY_MS } from '@kinbell/domain';
import { fireEvent, waitFor } from '@testing-library/react-native';

import { createTestCircle, createTestReminder } from '../fixtures/circles';
import { createTestPhoto, SINGLE_PIXEL_PNG } from '../fixtures/photos';
import {
  fillField,
  pressControl,
  renderPhone,
  renderTablet,
  setUpTestServer,
} from '../support/renderApps';
import { startTestPhone, startTestTablet } from '../support/testClients';
import { waitUntil } from '../support/waitUntil';

const CAPTION = 'Sunday at the lake';

const server = setUpTestServer();
let circle;

beforeEach(async () => {
  circle = await createTestCircle(server);
});

async function openPhotosTab() {
  const client = await startTestPhone(server, { account: circle.owner });
  const screen = renderPhone(client);
  fireEvent.press(await screen.findByLabelText('Photos'));
  return { client, screen };
}

async function composePhoto() {
  const { client, screen } = await openPhotosTab();
  client.photoPicker.selection = new Blob([SINGLE_PIXEL_PNG]);
  await pressControl(screen, 'Send a photo');
  await fillField(screen, 'Caption (optional)', CAPTION);
  return { client, screen };
}

it('acceptance check 8: a photo sent to an empty photo frame appears with its caption', async () => {
  const tablet = renderTablet(await startTestTablet(server, { circle }));
  await pressControl(tablet, 'Photos');
  await tablet.findByText('No photos yet. Family can send them from their phones.');

  await pressControl((await composePhoto()).screen, 'Send');

  expect(await tablet.findByText(CAPTION)).toBeTruthy();
  expect(tablet.getByText('From Ana')).toBeTruthy();
  expect(tablet.getByLabelText('Family photo')).toBeTruthy();
});

it('interrupts the idle photo frame for a reminder, and resumes it afterwards', async () => {
  await createTestReminder(circle);
  await createTestPhoto(circle, CAPTION);
  const client = await startTestTablet(server, { circle });
  const screen = renderTablet(client);
  await screen.findByRole('button', { name: 'Photos' });
  await waitUntil(() => client.imageFiles.files.size === 1);
  await server.advanceToTime('07:11');
  await screen.findByText(CAPTION);

  await server.advanceToTime('08:00');
  await screen.findByRole('button', { name: 'Done' });
  expect(screen.queryByText(CAPTION)).toBeNull();

  await pressControl(screen, 'Done');
  await pressControl(screen, 'OK');
  expect(await screen.findByText(CAPTION)).toBeTruthy();
});

it('returns to Home when the photo frame is tapped', async () => {
  const screen = renderTablet(await startTestTablet(server, { circle }));
  await pressControl(screen, 'Photos');
  await pressControl(screen, /No photos yet/);
  expect(await screen.findByRole('button', { name: 'Talk to me' })).toBeTruthy();
});

it('keeps the photo and caption for a retry after a failed upload', async () => {
  const { client, screen } = await composePhoto();
  client.setOnline(false);
  await pressControl(screen, 'Send');
  await screen.findByText(/Can't reach Kinbell/);
  client.setOnline(true);
  await pressControl(screen, 'Send');
  expect(await screen.findByLabelText(`Photo: ${CAPTION}`)).toBeTruthy();
});

it('deletes a photo after confirmation', async () => {
  await createTestPhoto(circle, CAPTION);
  const { screen } = await openPhotosTab();
  await pressControl(screen, `Delete photo: ${CAPTION}`);
  await pressControl(screen, 'Delete');
  expect(await screen.findByText('No photos yet')).toBeTruthy();
});

it('reloads an image with a new token and the same cache key after the token expires', async () => {
  const photo = await createTestPhoto(circle, CAPTION);
  const { screen } = await openPhotosTab();
  const getImage = () => screen.getByLabelText(`Photo: ${CAPTION}`);
  const [expiredSource] = (await waitFor(getImage)).props.source;
  await server.runCommand('setTime', server.clock.now() + DAY_MS);

  fireEvent(getImage(), 'error', { nativeEvent: { error: 'status code: 401' } });

  await waitFor(() =>
    expect(getImage().props.source[0].headers).not.toEqual(expiredSource.headers)
  );
  expect(getImage().props.source[0].cacheKey).toBe(photo.id);
});
