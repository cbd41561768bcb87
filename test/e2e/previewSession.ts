import { execFileSync } from 'node:child_process';
import { once } from 'node:events';

import { encodeRecord } from '@kinbell/client';
import express from 'express';
import { chromium, type Page } from 'playwright-core';

import { createFakeClock } from '../../dev/fakes/fakeClock';
import { parseTime, TEST_TIMEZONE } from '../fixtures/reminders';
import { startTestServer } from '../support/testServer';

const CHROMIUM_ARGUMENTS = [
  '--use-fake-device-for-media-stream',
  '--use-fake-ui-for-media-stream',
  '--allow-loopback-in-peer-connection',
  '--disable-features=WebRtcHideLocalIpsWithMdns',
  '--autoplay-policy=no-user-gesture-required',
];

function findChromium() {
  const lookup = 'command -v chromium || command -v chromium-browser';
  return (
    process.env.CHROMIUM_PATH ?? execFileSync('sh', ['-c', lookup], { encoding: 'utf8' }).trim()
  );
}

export function launchChromium() {
  return chromium.launch({ executablePath: findChromium(), args: CHROMIUM_ARGUMENTS });
}

/** Starts a server, Chromium and the exported preview. All clocks run, starting at 07:00. */
export async function startPreviewSession() {
  const server = await startTestServer();
  const clock = createFakeClock(parseTime('07:00'), { isRunning: true });
  await server.runCommand('setTime', clock.now());
  const staticServer = express().use(express.static('dev/dist')).listen(0, '127.0.0.1');
  await once(staticServer, 'listening');
  const browser = await launchChromium();

  async function openApp(parameters, contextOptions, storageEntry?) {
    const context = await browser.newContext({
      locale: 'en-US',
      timezoneId: TEST_TIMEZONE,
      ...contextOptions,
    });
    const page = await context.newPage();
    page.on('pageerror', error => console.error(`Uncaught error in ${parameters.app}:`, error));
    if (storageEntry) {
      await page.addInitScript(([key, value]) => (localStorage[key] ??= value), storageEntry);
    }
    const query = new URLSearchParams({
      ...parameters,
      server: server.url,
      now: String(clock.now()),
    });
    await page.goto(`http://127.0.0.1:${staticServer.address().port}/?${query}`);
    return page;
  }

  return {
    server,
    /** Opens the tablet of `circle`, or an unpaired one. Other options go to Playwright's context. */
    openTablet: ({ circle, ...contextOptions } = {}) =>
      openApp(
        { app: 'tablet', secret: circle?.device.deviceToken ?? '' },
        { viewport: { width: 1280, height: 800 }, ...contextOptions }
      ),
    /** Opens a phone signed in as `account`, or a signed-out one. */
    openPhone({ account, ...contextOptions } = {}) {
      const secret = account
        ? JSON.stringify({ accessToken: account.accessToken, refreshToken: account.refreshToken })
        : '';
      return openApp(
        { app: 'family', secret },
        { viewport: { width: 360, height: 640 }, ...contextOptions },
        account && encodeRecord('family/storage/account', account.account)
      );
    },
    /** Moves the clocks of the server and of every open app to `localTime`. */
    async advanceToTime(localTime: string, localDate?: string) {
      const epochMs = parseTime(localTime, localDate);
      clock.setTime(epochMs);
      await server.runCommand('setTime', epochMs);
      for (const page of browser.contexts().flatMap(context => context.pages())) {
        await page.evaluate(
          timeMs => kinbell.adapters.clock.advance(timeMs - kinbell.adapters.clock.now()),
          epochMs
        );
      }
    },
    closeApps: () => Promise.all(browser.contexts().map(context => context.close())),
    async close() {
      await browser.close();
      staticServer.close();
      await server.close();
    },
  };
}

/** Says `transcript` to the tablet in `page` once it is listening. */
export async function speakTranscript(page: Page, transcript: string) {
  await page.waitForFunction(() => kinbell.adapters.recognizer.isListening);
  await page.evaluate(text => kinbell.adapters.recognizer.emitTranscript(text), transcript);
}
