import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { DAY_MS, getMediaId, toInstant } from '@kinbell/domain';
import { beforeEach, expect, it } from 'vitest';

import {
  createTestCircle,
  createTestReminder,
  listTestOccurrences,
  reportOccurrence,
} from '../../../../test/fixtures/circles';
import { createTestPhoto, setTestAvatar, uploadImage } from '../../../../test/fixtures/photos';
import { buildMp4 } from '../../../../test/fixtures/videos';
import { setUpTestApp } from '../../../../test/support/setUpTestApp';
import { deleteCircle } from '../circles/circleMutations';
import { deleteUnreferencedMedia } from './deleteUnreferencedMedia';
import { GRACE_PERIODS_MS, storeMediaFile } from './mediaFiles';

const YEAR_MS = 365 * DAY_MS;

const app = setUpTestApp();
let circle;

beforeEach(async () => {
  circle = await createTestCircle(app);
});

function getFilePath(path) {
  return resolve(app.context.config.MEDIA_DIRECTORY, getMediaId(path));
}

function storeVideo() {
  return storeMediaFile(app.context, { circleId: circle.id, contentType: 'video/mp4' }, buildMp4());
}

async function isFileKeptAfter(durationMs, path) {
  app.clock.setTime(app.clock.now() + durationMs);
  await deleteUnreferencedMedia(app.context);
  return existsSync(getFilePath(path));
}

it.each([
  ['image/jpeg', async () => (await uploadImage(circle)).body.path],
  ['video/mp4', storeVideo],
])('deletes an unreferenced %s when its grace period ends', async (contentType, storeFile) => {
  const path = await storeFile();
  expect(await isFileKeptAfter(GRACE_PERIODS_MS[contentType] - 1, path)).toBe(true);
  expect(await isFileKeptAfter(1, path)).toBe(false);
});

it('keeps the file of a photo', async () => {
  expect(await isFileKeptAfter(YEAR_MS, (await createTestPhoto(circle)).path)).toBe(true);
});

it('keeps the file of an avatar', async () => {
  expect(await isFileKeptAfter(YEAR_MS, await setTestAvatar(circle.owner))).toBe(true);
});

it('keeps a video whose path is reported 30 days after its upload', async () => {
  await createTestReminder(circle);
  const [occurrence] = await listTestOccurrences(circle);
  const videoPath = await storeVideo();
  const confirmation = { state: 'done', confirmedBy: 'video', confirmedAt: occurrence.dueAt };
  expect(await isFileKeptAfter(30 * DAY_MS, videoPath)).toBe(true);
  await reportOccurrence(circle, occurrence, { ...confirmation, videoPath }).expect(200);
  expect(await isFileKeptAfter(YEAR_MS, videoPath)).toBe(true);
});

it('deletes the files that an interrupted circle deletion left', async () => {
  const { path } = await createTestPhoto(circle);
  await deleteCircle(app.context.db, circle.id, toInstant(app.clock.now()));
  expect(await isFileKeptAfter(0, path)).toBe(false);
});

it('keeps a file that this database did not create', async () => {
  const path = `/media/${randomUUID()}`;
  await writeFile(getFilePath(path), 'newer than the restored dump');
  expect(await isFileKeptAfter(YEAR_MS, path)).toBe(true);
});
