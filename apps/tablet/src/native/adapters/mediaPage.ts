// The code that runs inside the web view. It is text because Hermes keeps no function source.
import { type Playback, PLAYBACK_STATUSES, type PlaybackStatus } from '../mediaView';

/** Evaluates to `setPlayback`, whose argument is then enforced against the page's own scripts. */
const CONTROLLER_SOURCE = `(() => {
  const POLL_INTERVAL_MS = 250;
  // A page reuses its element for the content that follows an advertisement.
  const END_DELAY_MS = 2000;
  const FULL_SCREEN_STYLE = [
    'position:fixed', 'inset:0', 'width:100vw', 'height:100vh', 'max-width:none',
    'max-height:none', 'margin:0', 'padding:0', 'border:0', 'transform:none',
    'object-fit:contain', 'background:black', 'z-index:2147483647',
  ].map(declaration => declaration + '!important').join(';');

  const nativePlay = HTMLMediaElement.prototype.play;
  const elements = new Set();
  const audioContexts = new Set();
  let playback;
  let mainElement;
  let endedMs = null;

  function findLargestElement() {
    const getArea = element => element.clientWidth * element.clientHeight;
    return [...elements]
      .filter(element => element.currentSrc || element.srcObject)
      .sort((first, second) => getArea(second) - getArea(first))[0];
  }

  function showFullScreen(element) {
    element.controls = false;
    element.style.cssText = FULL_SCREEN_STYLE;
    // The top layer is above every stacking context of the page.
    element.popover = 'manual';
    if (element.isConnected) element.togglePopover?.(true);
  }

  function controlElement(element) {
    const shouldPlay = playback.shouldPlay && element === mainElement;
    element.muted = !shouldPlay;
    element.volume = shouldPlay ? playback.volume : 0;
    element.loop = false;
    if (!shouldPlay) element.pause();
    else if (element.paused && !element.ended) nativePlay.call(element).catch(() => {});
  }

  function getStatus() {
    if (!playback.shouldPlay) return 'paused';
    if (!mainElement) return 'loading';
    if (mainElement.error) return 'failed';
    if (endedMs !== null) return performance.now() - endedMs < END_DELAY_MS ? 'playing' : 'ended';
    const hasData = mainElement.readyState >= HTMLMediaElement.HAVE_FUTURE_DATA;
    return hasData && !mainElement.paused ? 'playing' : 'loading';
  }

  function enforcePlayback() {
    document.querySelectorAll('video, audio').forEach(element => elements.add(element));
    mainElement = findLargestElement();
    endedMs = mainElement?.ended ? (endedMs ?? performance.now()) : null;
    elements.forEach(controlElement);
    for (const context of audioContexts) {
      (playback.shouldPlay ? context.resume() : context.suspend()).catch(() => {});
    }
    // The media of another frame cannot be paused from this one.
    if (!playback.shouldPlay) {
      document.querySelectorAll('iframe, embed, object').forEach(frame => frame.remove());
    }
    window.ReactNativeWebView.postMessage(getStatus());
    if (mainElement) showFullScreen(mainElement);
  }

  // This also finds the elements that are detached or in a shadow tree.
  HTMLMediaElement.prototype.play = function () {
    elements.add(this);
    if (this !== mainElement) this.muted = true;
    return playback.shouldPlay ? nativePlay.call(this) : Promise.resolve();
  };
  window.AudioContext = class extends AudioContext {
    constructor(options) {
      super(options);
      audioContexts.add(this);
    }
  };
  for (const eventName of ['loadstart', 'play']) {
    window.addEventListener(eventName, () => playback.shouldPlay || enforcePlayback(), true);
  }
  setInterval(enforcePlayback, POLL_INTERVAL_MS);

  return function setPlayback(nextPlayback) {
    playback = nextPlayback;
    enforcePlayback();
  };
})()`;

/** Returns a script that can be injected into a page any number of times. */
export function createPlaybackScript({ shouldPlay, volume }: Playback): string {
  return `window.setKinbellPlayback ??= ${CONTROLLER_SOURCE};
    window.setKinbellPlayback(${JSON.stringify({ shouldPlay, volume })});`;
}

/** The page's own scripts can also post messages. */
export function parsePlaybackStatus(message: unknown): PlaybackStatus | undefined {
  return PLAYBACK_STATUSES.find(status => status === message);
}

/** Returns a page for an audio or video file, which plays even if it is served as a download. */
export function createFilePageHtml(url: string): string {
  const escapedUrl = url.replace(/[&"<>]/g, character => `&#${character.charCodeAt(0)};`);
  return `<!doctype html>
    <meta name="viewport" content="width=device-width">
    <video src="${escapedUrl}" playsinline></video>`;
}
