import { existsSync, readdirSync } from 'node:fs';
import { resolve } from 'node:path';

import { getMediaId } from '@kinbell/domain';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  addTestMember,
  createTestAccount,
  createTestCircle,
  deleteTestAccount,
} from '../../../../test/fixtures/circles';
import {
  createTestPhoto,
  deleteTestPhoto,
  setTestAvatar,
  uploadImage,
} from '../../../../test/fixtures/photos';
import { buildMp4 } from '../../../../test/fixtures/videos';
import { setUpTestApp } from '../../../../test/support/setUpTestApp';
import { storeMediaFile } from '../media/mediaFiles';

const app = setUpTestApp();
let circle;
let member;

beforeEach(async () => {
  circle = await createTestCircle(app);
  member = await addTestMember(app, circle);
});

function isFileStored(path) {
  return existsSync(resolve(app.context.config.MEDIA_DIRECTORY, getMediaId(path)));
}

function postPhoto(input, sender = circle.owner) {
  return sender.agent.post(`${circle.path}/photos`).send(input);
}

async function listPhotos() {
  return (await circle.device.agent.get(`${circle.path}/photos`).expect(200)).body.items;
}

describe('photos', () => {
  it('lists the newest first', async () => {
    const older = await createTestPhoto(circle, 'Older');
    app.clock.advance(1);
    const newer = await createTestPhoto(circle, 'Newer', member);
    expect(await listPhotos()).toEqual([newer, older]);
  });

  it('serves the image to a member without seesConfirmations', async () => {
    const { path } = await createTestPhoto(circle);
    await member.agent.get(path).expect(200).expect('Content-Type', 'image/jpeg');
  });

  it("returns 403 for the image to another circle's member", async () => {
    const { path } = await createTestPhoto(circle);
    await (await createTestCircle(app)).owner.agent.get(path).expect(403);
  });

  it('updates only the caption when the request is repeated', async () => {
    const photo = await createTestPhoto(circle, 'First');
    await postPhoto({ path: photo.path, caption: 'Second' }).expect(201);
    expect(await listPhotos()).toEqual([{ ...photo, caption: 'Second' }]);
  });

  it("returns 403 for the path of another member's photo", async () => {
    const { path } = await createTestPhoto(circle);
    await postPhoto({ path, caption: 'Changed' }, member).expect(403);
  });

  it.each([
    [80, 201],
    [81, 400],
  ])('answers a caption of %i emoji with %i', async (length, expectedStatus) => {
    const { path } = (await uploadImage(circle)).body;
    await postPhoto({ path, caption: '🌻'.repeat(length) }).expect(expectedStatus);
  });

  it.each([
    ['a malformed path', async () => '/media/1'],
    [
      "another circle's image",
      async () => (await uploadImage(await createTestCircle(app))).body.path,
    ],
    [
      'a confirmation video',
      () =>
        storeMediaFile(app.context, { circleId: circle.id, contentType: 'video/mp4' }, buildMp4()),
    ],
  ])('returns 400 for %s', async (_name, getPath) => {
    const { body } = await postPhoto({ path: await getPath() }).expect(400);
    expect(body.error.message).toMatch(/^path: /);
  });

  it.each([
    ['the sender', () => member],
    ['the owner', () => circle.owner],
  ])('lets %s delete a photo and its file', async (_name, getAccount) => {
    const photo = await createTestPhoto(circle, null, member);
    await deleteTestPhoto(circle, photo, getAccount()).expect(204);
    expect(await listPhotos()).toEqual([]);
    expect(isFileStored(photo.path)).toBe(false);
  });

  it("returns 403 when a member deletes another member's photo", async () => {
    await deleteTestPhoto(circle, await createTestPhoto(circle), member).expect(403);
  });

  it("deletes only a deleted account's photos", async () => {
    const ownerPhoto = await createTestPhoto(circle);
    const memberPhoto = await createTestPhoto(circle, null, member);
    await deleteTestAccount(member).expect(204);
    expect(await listPhotos()).toEqual([ownerPhoto]);
    expect(isFileStored(memberPhoto.path)).toBe(false);
  });
});

describe('avatars', () => {
  it("serves an avatar to the members and tablet of the account's circle", async () => {
    const avatarUrl = await setTestAvatar(circle.owner);
    await member.agent.get(avatarUrl).expect(200);
    await circle.device.agent.get(avatarUrl).expect(200);
  });

  it('serves the avatar of an account without a circle only to that account', async () => {
    const account = await createTestAccount(app);
    const avatarUrl = await setTestAvatar(account);
    await account.agent.get(avatarUrl).expect(200);
    await member.agent.get(avatarUrl).expect(403);
    await circle.device.agent.get(avatarUrl).expect(403);
  });

  it.each([
    ['it is replaced', setTestAvatar],
    ['it is deleted', ({ agent }) => agent.delete('/accounts/me/avatar').expect(200)],
    ['the account is deleted', deleteTestAccount],
  ])('deletes the file when %s', async (_name, sendRequest) => {
    const avatarUrl = await setTestAvatar(member);
    await sendRequest(member);
    expect(isFileStored(avatarUrl)).toBe(false);
  });

  it('keeps one file after concurrent uploads', async () => {
    const { MEDIA_DIRECTORY } = app.context.config;
    const previousNames = readdirSync(MEDIA_DIRECTORY);
    await Promise.all([setTestAvatar(member), setTestAvatar(member)]);
    const addedNames = readdirSync(MEDIA_DIRECTORY).filter(name => !previousNames.includes(name));
    const { body } = await member.agent.get('/accounts/me');
    expect(addedNames.map(name => `/media/${name}`)).toEqual([body.avatarUrl]);
  });
});
