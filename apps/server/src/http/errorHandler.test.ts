import { beforeAll, describe, expect, it } from 'vitest';

import { createTestCircle } from '../../../../test/fixtures/circles';
import { setUpTestApp } from '../../../../test/support/setUpTestApp';

const app = setUpTestApp();
let circle;
beforeAll(async () => void (circle = await createTestCircle(app)));

function sendRequest(route, body) {
  const [method, path] = route.replace(':circleId', circle.id).split(' ');
  return circle.owner.agent[method.toLowerCase()](path).type('json').send(body);
}

describe('invalid input', () => {
  it.each([
    ['malformed JSON', 'POST /auth/login', '{"email":', /^body: .*JSON/],
    ['a missing body', 'POST /auth/refresh', undefined, /^(body|refreshToken): .*undefined/],
    ['an array as the body', 'POST /memberships', [], /^body: .*expected object/],
    ['an empty update', 'PATCH /accounts/me', {}, /^body: .*displayName/],
    ['a number as text', 'POST /auth/forgot-password', { email: 7 }, /^email: .*expected string/],
    ['null as text', 'DELETE /accounts/me', { password: null }, /^password: .*expected string/],
    ['an unknown language', 'PATCH /accounts/me', { locale: 'fr' }, /^locale: /],
    ['a malformed circle id', 'POST /circles/7/invitations', {}, /^circleId: must be a UUID/],
    ['a malformed account id', 'DELETE /circles/:circleId/members/7', {}, /^accountId: .*UUID/],
    ['a malformed URL escape', 'POST /circles/%E0/invitations', {}, /decode param/],
    ['NUL in an id', 'POST /circles/%00/invitations', {}, /^circleId: must be a UUID/],
    ['NUL in a name', 'PATCH /accounts/me', { displayName: 'A\0' }, /^displayName: .*NUL/],
    ['NUL in an email', 'POST /auth/forgot-password', { email: 'a\0@example.com' }, /^email: /],
    ['NUL in a code', 'POST /memberships', { code: 'ABCDEFG\0' }, /^code: .*letters and digits/],
    ['an unknown time zone', 'POST /devices', { timezone: 'Mars/Base' }, /^timezone: .*IANA/],
  ])('%s gets a 400 that names the cause', async (_description, route, body, expectedMessage) => {
    expect(await sendRequest(route, body)).toMatchObject({
      status: 400,
      body: { error: { code: 'invalidInput', message: expect.stringMatching(expectedMessage) } },
    });
  });

  it('a body above 64 KiB gets a 413 that names the limit', async () => {
    const { status, body } = await sendRequest('POST /auth/login', { email: 'a'.repeat(65_536) });
    expect([status, body.error.message]).toEqual([413, 'body: must not exceed 65536 bytes']);
  });
});
