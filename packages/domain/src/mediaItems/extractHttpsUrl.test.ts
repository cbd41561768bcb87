import { expect, it } from 'vitest';

import { extractHttpsUrl } from './extractHttpsUrl';

it.each([
  'https://video.example/watch?v=aB_1',
  '  https://video.example/watch?v=aB_1\n',
  '\u200Ehttps://video.example/watch?v=aB_1\u200B',
  'video.example/watch?v=aB_1',
  'HTTPS://VIDEO.EXAMPLE/watch?v=aB_1',
  'Watch "Mr.Bean" here: https://video.example/watch?v=aB_1.',
  'Mira esto (Video.example/watch?v=aB_1), mamá',
  '<https://video.example/watch?v=aB_1>',
  '【京剧】快来看https://video.example/watch?v=aB_1，很好看',
])('extracts the URL from %j', text => {
  expect(extractHttpsUrl(text)).toBe('https://video.example/watch?v=aB_1');
});

it('keeps parentheses that belong to the URL', () => {
  expect(extractHttpsUrl('https://a.example/Up_(film)')).toBe('https://a.example/Up_(film)');
});

it.each([
  '',
  'Moon River',
  'holiday.mov',
  'https://',
  'http://video.example/a',
  'http://video.example/?next=https://other.example/a',
  'javascript:alert(1)',
  'file:///sdcard/song.mp3',
  'intent://video.example/a',
  'music:track:123',
  'ana@mail.example',
  'https://ana:secret@video.example/a',
  'https://localhost/a',
  'https://192.0.2.1/a',
])('returns null for %j', text => {
  expect(extractHttpsUrl(text)).toBeNull();
});
