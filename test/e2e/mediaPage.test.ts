// Runs the web view's injected script in Chromium. Playwright answers every request.
import { afterAll, afterEach, beforeAll, beforeEach, expect, it } from 'vitest';

import {
  createFilePageHtml,
  createPlaybackScript,
} from '../../apps/tablet/src/native/adapters/mediaPage';
import { recordMediaFile } from '../fixtures/mediaItems';
import { launchChromium } from './previewSession';

const ORIGIN = 'https://media.example';
const VIDEO_PAGE_HTML = `
  <div style="position: fixed; inset: 0; z-index: 9">Accept cookies</div>
  <video id="thumbnail" src="/video" width="40" autoplay loop></video>
  <div style="transform: scale(0.5)"><video id="main" src="/video" width="400" preload="none"></video></div>`;

const files = {};
let browser;
let page;

beforeAll(async () => {
  browser = await launchChromium();
  const recorderPage = await browser.newPage();
  [files['/audio'], files['/video']] = await Promise.all([
    recordMediaFile(recorderPage, 'audio', 500),
    recordMediaFile(recorderPage, 'video', 3000),
  ]);
  await recorderPage.close();
});
beforeEach(async () => void (page = await browser.newPage()));
afterEach(() => page.close());
afterAll(() => browser.close());

function setPlayback(shouldPlay, volume = 1) {
  return page.evaluate(createPlaybackScript({ shouldPlay, volume }));
}

function waitForStatus(status) {
  return page.waitForFunction(expectedStatus => window.lastStatus === expectedStatus, status);
}

function getElementState(selector) {
  return page.$eval(selector, ({ paused, muted, volume }) => ({ paused, muted, volume }));
}

async function openPage(html) {
  await page.route('**', route => {
    const body = files[new URL(route.request().url()).pathname];
    return route.fulfill(
      body
        ? { body, headers: { 'content-disposition': 'attachment' } }
        : { body: html, contentType: 'text/html' }
    );
  });
  await page.addInitScript(
    'window.ReactNativeWebView = { postMessage: status => (window.lastStatus = status) }'
  );
  await page.goto(ORIGIN);
  await setPlayback(true);
}

async function playPage(html) {
  await openPage(html);
  await waitForStatus('playing');
}

it("plays only a page's largest video", async () => {
  await playPage(VIDEO_PAGE_HTML);
  expect(await getElementState('#main')).toEqual({ paused: false, muted: false, volume: 1 });
  expect(await getElementState('#thumbnail')).toEqual({ paused: true, muted: true, volume: 0 });
});

it('covers the rest of the page with the video', async () => {
  await playPage(VIDEO_PAGE_HTML);
  expect(await page.locator('#main').boundingBox()).toEqual({ x: 0, y: 0, ...page.viewportSize() });
  expect(await page.evaluate(() => document.elementFromPoint(1, 1).id)).toBe('main');
});

it('resumes at the requested volume after a pause', async () => {
  await playPage(VIDEO_PAGE_HTML);
  await setPlayback(false);
  await waitForStatus('paused');
  await setPlayback(true, 0.3);
  expect(await getElementState('#main')).toEqual({ paused: false, muted: false, volume: 0.3 });
});

it.each([
  ['restarts its video', 'window.element = main; element.play()'],
  ['plays a detached element', 'window.element = new Audio("/video"); element.play()'],
  [
    'adds an autoplaying element',
    'window.element = new Audio("/video"); element.autoplay = true; document.body.append(element)',
  ],
])('stays paused when the page %s', async (_description, pageScript) => {
  await playPage(VIDEO_PAGE_HTML);
  await setPlayback(false);
  await page.evaluate(pageScript);
  await page.waitForFunction('element.readyState === element.HAVE_ENOUGH_DATA');
  expect(await page.evaluate('element.paused')).toBe(true);
});

it('removes the frames of a page when it pauses', async () => {
  await playPage(`${VIDEO_PAGE_HTML}<iframe srcdoc="<audio src=/video autoplay loop>"></iframe>`);
  await setPlayback(false);
  expect(await page.locator('iframe').count()).toBe(0);
});

it('decodes the frames of a video file that is served as a download', async () => {
  await playPage(createFilePageHtml(`${ORIGIN}/video`));
  const countFrames = () =>
    page.$eval('video', video => video.getVideoPlaybackQuality().totalVideoFrames);
  await expect.poll(countFrames).toBeGreaterThan(1);
});

it('plays an audio file to its end', async () => {
  await playPage(createFilePageHtml(`${ORIGIN}/audio`));
  await waitForStatus('ended');
  expect(await page.$eval('video', video => video.webkitAudioDecodedByteCount)).toBeGreaterThan(0);
});

it('reports a failure for a URL that is not a media file', async () => {
  await openPage(createFilePageHtml(`${ORIGIN}/article`));
  await expect.poll(() => page.evaluate('lastStatus')).toBe('failed');
});

it('keeps markup in a URL as text', async () => {
  const url = `${ORIGIN}/video?a=1&copy;"><p>`;
  await openPage(createFilePageHtml(url));
  expect(await page.getAttribute('video', 'src')).toBe(url);
});
