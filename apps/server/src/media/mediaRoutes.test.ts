import { MAX_VIDEO_BYTE_COUNT } from '@kinbell/domain';
import { beforeEach, describe, expect, it } from 'vitest';

import { createTestCircle } from '../../../../test/fixtures/circles';
import { sendVideoUpload } from '../../../../test/fixtures/uploads';
import { buildMp4 } from '../../../../test/fixtures/videos';
import { setUpTestApp } from '../../../../test/support/setUpTestApp';

const app = setUpTestApp();
let circle;

beforeEach(async () => {
  circle = await createTestCircle(app);
});

describe('confirmation videos', () => {
  it('serves the uploaded bytes', async () => {
    const { body } = await sendVideoUpload(circle, buildMp4());
    expect((await circle.owner.agent.get(body.path)).body).toEqual(buildMp4());
  });

  it('serves a byte range', async () => {
    const { body } = await sendVideoUpload(circle, buildMp4());
    const response = await circle.owner.agent.get(body.path).set('Range', 'bytes=4-7').expect(206);
    expect(response.body.toString()).toBe('ftyp');
  });

  it.each([
    [MAX_VIDEO_BYTE_COUNT, 201],
    [MAX_VIDEO_BYTE_COUNT + 1, 413],
  ])('answers an upload of %i bytes with %i', async (byteCount, expectedStatus) => {
    expect((await sendVideoUpload(circle, buildMp4(byteCount))).status).toBe(expectedStatus);
  });

  it('returns 415 when the bytes are not a video', async () => {
    expect((await sendVideoUpload(circle, Buffer.from('<html></html>'))).status).toBe(415);
  });
});
