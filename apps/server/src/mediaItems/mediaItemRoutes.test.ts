import { randomUUID } from 'node:crypto';

import { MAX_MEDIA_ITEM_COUNT } from '@kinbell/domain';
import { beforeEach, expect, it } from 'vitest';

import { createTestAccount, createTestCircle } from '../../../../test/fixtures/circles';
import { saveTestMediaItem } from '../../../../test/fixtures/mediaItems';
import { setUpTestApp } from '../../../../test/support/setUpTestApp';
import { mediaItems } from './mediaItemTables';

const app = setUpTestApp();
let circle;
beforeEach(async () => void (circle = await createTestCircle(app)));

async function listTitles() {
  const { body } = await circle.device.agent.get(`${circle.path}/media-items`);
  return body.items.map(({ title }) => title);
}

it('lists the newest item first', async () => {
  await saveTestMediaItem(circle, { title: 'Older' });
  await saveTestMediaItem(circle, { title: 'Newer' });
  expect(await listTitles()).toEqual(['Newer', 'Older']);
});

it('stores one item when a request is repeated', async () => {
  const { body: item } = await saveTestMediaItem(circle);
  await saveTestMediaItem(circle, item).expect(200);
  expect(await listTitles()).toEqual(['Garden tour']);
});

it('rejects a URL that is not HTTPS and names the cause', async () => {
  const { body } = await saveTestMediaItem(circle, { sourceRef: 'http://media.example/a' });
  expect(body.error.message).toMatch(/sourceRef.*must contain an HTTPS URL/);
});

it('rejects an item from an account outside the circle', async () => {
  const { agent } = await createTestAccount(app);
  expect((await saveTestMediaItem(circle, {}, agent)).status).toBe(403);
});

it("does not delete another circle's item", async () => {
  const { body: item } = await saveTestMediaItem(circle);
  const otherCircle = await createTestCircle(app);
  await otherCircle.owner.agent.delete(`${otherCircle.path}/media-items/${item.id}`);
  expect(await listTitles()).toEqual(['Garden tour']);
});

it('rejects an item over the limit', async () => {
  const { body: item } = await saveTestMediaItem(circle);
  const rows = Array.from({ length: MAX_MEDIA_ITEM_COUNT - 1 }, () => ({
    ...item,
    id: randomUUID(),
  }));
  await app.context.db.insert(mediaItems).values(rows);
  expect((await saveTestMediaItem(circle)).body.error.code).toBe('mediaItemLimitReached');
});
