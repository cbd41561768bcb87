import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request as createRequest } from 'node:http';

import { MAX_PHOTO_BYTE_COUNT } from '@kinbell/domain';
import sharp from 'sharp';
import { beforeAll, describe, expect, it, vi } from 'vitest';

import {
  createTestAccount,
  createTestCircle,
  createTestDevice,
} from '../../../../test/fixtures/circles';
import { SINGLE_PIXEL_PNG, uploadImage } from '../../../../test/fixtures/photos';
import { buildMp4 } from '../../../../test/fixtures/videos';
import { setUpTestApp } from '../../../../test/support/setUpTestApp';
import { waitUntil } from '../../../../test/support/waitUntil';
import { convertImage, MAX_CONCURRENT_CONVERSION_COUNT } from './convertImage';

const app = setUpTestApp();
let circle;

beforeAll(async () => {
  circle = await createTestCircle(app);
});

function createImage(width, height, background = 'teal') {
  return sharp({ create: { width, height, channels: 4, background } });
}

async function uploadAndDownload(image) {
  const { body } = await uploadImage(circle, await image.toBuffer()).expect(201);
  return sharp((await circle.device.agent.get(body.path).expect(200)).body);
}

function listFiles() {
  return readdir(app.context.config.MEDIA_DIRECTORY);
}

/** Sends the headers and the first bytes of a 1 MB upload. */
function startPartialImageUpload(token) {
  const request = createRequest(`${app.url}/media`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'multipart/form-data; boundary=boundary',
      'Content-Length': 1_000_000,
    },
  });
  request.on('error', () => {});
  request.write('--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n');
  request.write(SINGLE_PIXEL_PNG);
  return request;
}

describe('conversion', () => {
  it.each([
    [3000, 1500, { width: 2048, height: 1024 }],
    [1500, 3000, { width: 1024, height: 2048 }],
    [300, 200, { width: 300, height: 200 }],
  ])('stores %ix%i pixels as %o', async (width, height, expectedSize) => {
    const stored = await uploadAndDownload(createImage(width, height).jpeg());
    expect(await stored.metadata()).toMatchObject(expectedSize);
  });

  it.each(['png', 'webp', 'gif'])('stores a %s file named a.jpg as JPEG', async format => {
    const stored = await uploadAndDownload(createImage(30, 20).toFormat(format));
    expect((await stored.metadata()).format).toBe('jpeg');
  });

  it('applies the EXIF orientation', async () => {
    const stored = await uploadAndDownload(
      createImage(30, 20).jpeg().withMetadata({ orientation: 6 })
    );
    expect(await stored.metadata()).toMatchObject({ width: 20, height: 30 });
  });

  it('removes location data', async () => {
    const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 42/1 0/1' } };
    const stored = await uploadAndDownload(createImage(30, 20).jpeg().withExif(exif));
    expect((await stored.metadata()).exif).toBeUndefined();
  });

  it('makes transparent pixels white', async () => {
    const stored = await uploadAndDownload(createImage(1, 1, 'transparent').png());
    expect([...(await stored.raw().toBuffer())]).toEqual([255, 255, 255]);
  });

  it('submits a bounded number of conversions to the thread pool', async () => {
    // sharp.counters() can count a task twice while a thread moves it from `queue` to `process`.
    const { toBuffer } = sharp.prototype;
    let taskCount = 0;
    let maxTaskCount = 0;
    vi.spyOn(sharp.prototype, 'toBuffer').mockImplementation(function () {
      maxTaskCount = Math.max(maxTaskCount, ++taskCount);
      return toBuffer.call(this).finally(() => taskCount--);
    });
    await Promise.all(
      Array.from({ length: 8 }, () => convertImage(SINGLE_PIXEL_PNG, { width: 600 }))
    );
    expect(maxTaskCount).toBeGreaterThan(0);
    expect(maxTaskCount).toBeLessThanOrEqual(MAX_CONCURRENT_CONVERSION_COUNT);
  });
});

describe('refused uploads', async () => {
  const jpeg = await createImage(600, 400).jpeg().toBuffer();
  const png = await createImage(600, 400).png().toBuffer();
  // The height and width follow the SOF0 marker, its length and its precision.
  const hugeJpeg = Buffer.from(jpeg);
  hugeJpeg.write('27102710', jpeg.indexOf('ffc0', 0, 'hex') + 5, 'hex');

  it.each([
    ['a truncated JPEG', 400, 'corrupt or truncated', jpeg.subarray(0, jpeg.length / 2)],
    ['a truncated PNG', 400, 'corrupt or truncated', png.subarray(0, png.length / 2)],
    ['a corrupt JPEG', 400, 'corrupt or truncated', Buffer.from(jpeg).fill(7, 4)],
    ['an SVG', 415, 'must be one of', Buffer.from('<svg width="9" height="9"></svg>')],
    ['a HEIC file', 415, 'received image/heic', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
    ['a video from a member', 415, 'received video/mp4', buildMp4()],
    ['an empty file', 415, 'received an unknown type', Buffer.alloc(0)],
    ['100 MP', 413, 'received 10000x10000', hugeJpeg],
    ['over 15 MB', 413, 'must not exceed', Buffer.concat([jpeg], MAX_PHOTO_BYTE_COUNT + 1)],
  ])('answers %s with %i and stores no file', async (_name, status, message, content) => {
    const expectedFiles = await listFiles();
    const { body } = await uploadImage(circle, content).expect(status);
    expect(body.error.message).toContain(message);
    expect(await listFiles()).toEqual(expectedFiles);
  });

  it('accepts exactly 15 MB', async () => {
    await uploadImage(circle, Buffer.concat([jpeg], MAX_PHOTO_BYTE_COUNT)).expect(201);
  });

  it("returns 403 to another circle's member", async () => {
    await uploadImage(circle, jpeg, (await createTestCircle(app)).owner).expect(403);
  });

  it.each([
    ['an account', async () => (await createTestAccount(app)).token],
    ['a tablet', async () => (await createTestDevice(app)).deviceToken],
  ])('returns 403 to %s without a circle before the body has arrived', async (_name, getToken) => {
    const request = startPartialImageUpload(await getToken());
    const [response] = await once(request, 'response');
    request.destroy();
    expect(response.statusCode).toBe(403);
  });

  it('stores no file when the client aborts', async () => {
    const expectedFiles = await listFiles();
    const request = startPartialImageUpload(circle.owner.token);
    const [serverRequest, serverResponse] = await once(app.httpServer, 'request');
    await waitUntil(() => serverRequest.readableDidRead);
    request.destroy();
    await waitUntil(() => serverResponse.writableEnded);
    expect(await listFiles()).toEqual(expectedFiles);
  });
});
