import { getMediaId, MAX_SLIDESHOW_PHOTO_COUNT } from '@kinbell/domain';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { signOut } from '../../apps/family/src/account/session';
import { createPhotoUpload } from '../../apps/family/src/photos/createPhotoUpload';
import { selectCurrentActivity } from '../../apps/tablet/src/activity/activitySlice';
import {
  IDLE_TIMEOUT_MS,
  SLIDE_DURATION_MS,
} from '../../apps/tablet/src/photos/photoFrameController';
import {
  homeFocusChanged,
  selectCurrentSlide,
  selectSlides,
} from '../../apps/tablet/src/photos/photoSlice';
import { createTestCircle } from '../fixtures/circles';
import {
  createTestPhoto,
  deleteTestPhoto,
  setTestAvatar,
  SINGLE_PIXEL_PNG,
} from '../fixtures/photos';
import { setUpReminderTablet } from '../support/setUpReminderTablet';
import { runClock, startTestPhone } from '../support/testClients';
import { waitUntil } from '../support/waitUntil';

const { app, startTablet } = setUpReminderTablet();

describe('tablet', () => {
  let tablet;
  beforeEach(async () => {
    tablet = await startTablet([]);
    setHomeFocus(true);
  });

  const getActivity = () => selectCurrentActivity(tablet.getState());
  const getCaption = () => selectCurrentSlide(tablet.getState())?.caption;
  const openFrame = () => tablet.getServices().photoFrame.openFrame();
  const setHomeFocus = isFocused =>
    tablet.getServices().store.dispatch(homeFocusChanged(isFocused));

  async function sendPhoto(caption) {
    app.clock.setTime(app.clock.now() + 1);
    const photo = await createTestPhoto(tablet.circle, caption);
    await waitUntil(() => selectSlides(tablet.getState()).some(({ id }) => id === photo.id));
    return photo;
  }

  it('shows each photo for 15 s, newest first, in a loop', async () => {
    await sendPhoto('Older');
    await sendPhoto('Newer');
    openFrame();
    const captions = [];
    for (const durationMs of [14_999, 1, 14_999, 1]) {
      await runClock(app.clock, durationMs);
      captions.push(getCaption());
    }
    expect(captions).toEqual(['Newer', 'Older', 'Older', 'Newer']);
  });

  it('shows a new photo as soon as it arrives', async () => {
    await sendPhoto('First');
    await sendPhoto('Second');
    openFrame();
    await runClock(app.clock, SLIDE_DURATION_MS);
    await sendPhoto('Third');
    expect(getCaption()).toBe('Third');
  });

  it('opens the frame 10 minutes after the last touch on Home', async () => {
    await sendPhoto('Lake');
    await runClock(app.clock, 60_000);
    tablet.getServices().photoFrame.restartIdleTimer();
    await runClock(app.clock, 599_999);
    expect(getActivity()).toBeNull();
    await runClock(app.clock, 1);
    expect(getActivity()).toBe('photoFrame');
  });

  it('does not open the frame without photos', async () => {
    await runClock(app.clock, IDLE_TIMEOUT_MS);
    expect(getActivity()).toBeNull();
  });

  it('does not open the frame over another screen', async () => {
    await sendPhoto('Lake');
    setHomeFocus(false);
    await runClock(app.clock, IDLE_TIMEOUT_MS);
    expect(getActivity()).toBeNull();
  });

  it('closes the frame and deletes the file when the last photo is deleted', async () => {
    const photo = await sendPhoto('Lake');
    openFrame();
    await deleteTestPhoto(tablet.circle, photo);
    await waitUntil(() => tablet.imageFiles.files.size === 0);
    expect(getActivity()).toBeNull();
  });

  it('has its photos after an offline restart', async () => {
    await sendPhoto('Lake');
    await tablet.getServices().persistor.flush();
    tablet.setOnline(false);
    await tablet.restartApp();
    expect(await waitUntil(getCaption)).toBe('Lake');
  });

  it('retries a failed download', async () => {
    tablet.proxy.getFault = ({ url }) => (url.startsWith('/media/') ? 'dropResponse' : undefined);
    await createTestPhoto(tablet.circle, 'Lake');
    await waitUntil(() => tablet.loggedErrors.length > 0);
    tablet.proxy.getFault = () => undefined;
    await runClock(app.clock, 30_000);
    expect(await waitUntil(getCaption)).toBe('Lake');
  });

  it('deletes the file of a photo that is no longer among the newest', async () => {
    const oldest = await sendPhoto('Oldest');
    const newest = await sendPhoto('Newest');
    const items = [...Array(MAX_SLIDESHOW_PHOTO_COUNT).fill(newest), oldest];
    vi.spyOn(tablet.getServices().api.photos, 'listPhotos').mockResolvedValue({ items });
    await tablet.waitForSync();
    await expect.poll(() => tablet.imageFiles.listFileIds()).toEqual([getMediaId(newest.path)]);
  });

  it("downloads a member's avatar before any call", async () => {
    const avatarUrl = await setTestAvatar(tablet.circle.owner);
    await waitUntil(() => tablet.imageFiles.files.size > 0);
    expect(await tablet.imageFiles.listFileIds()).toEqual([getMediaId(avatarUrl)]);
  });

  it('erases its images when it is unpaired', async () => {
    await sendPhoto('Lake');
    tablet.getServices().resetTablet();
    await tablet.host.waitForRuntime();
    expect(await tablet.imageFiles.listFileIds()).toEqual([]);
  });
});

describe('phone', () => {
  let circle;
  let phone;
  beforeEach(async () => {
    circle = await createTestCircle(app);
    phone = await startTestPhone(app, { account: circle.owner });
    phone.photoPicker.selection = new Blob([SINGLE_PIXEL_PNG]);
  });

  async function prepareUpload(onProgress = () => {}) {
    const uri = await phone.photoPicker.pickPhoto();
    return createPhotoUpload(phone.getServices(), { circleId: circle.id, uri, onProgress });
  }

  it('reports upload progress from 0 to 1', async () => {
    const fractions = [];
    await (await prepareUpload(fraction => fractions.push(fraction))).sendPhoto(null);
    expect([fractions.at(0), fractions.at(-1)]).toEqual([0, 1]);
  });

  it('creates one photo when it retries after a lost response', async () => {
    const upload = await prepareUpload();
    phone.proxy.getFault = ({ url }) => (url.endsWith('/photos') ? 'dropResponse' : undefined);
    await expect(upload.sendPhoto('Lake')).rejects.toMatchObject({ code: 'network' });
    phone.proxy.getFault = () => undefined;
    await upload.sendPhoto('Lake');
    expect((await circle.owner.agent.get(`${circle.path}/photos`)).body.items).toHaveLength(1);
  });

  it('clears the image cache on sign-out', async () => {
    const clearImageCache = vi.spyOn(phone.adapters, 'clearImageCache');
    await signOut(phone.getServices());
    await phone.host.waitForRuntime();
    expect(clearImageCache).toHaveBeenCalledOnce();
  });
});
