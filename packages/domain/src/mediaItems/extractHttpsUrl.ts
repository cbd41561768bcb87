import { z } from 'zod';

/** White space, invisible characters, quotation marks and CJK punctuation. */
const SEPARATOR_PATTERN = /[\s<>"«»\u200B-\u200F\u2018-\u202E\u3001-\u3011！（），：；？]+/;
/** The lookbehind excludes a URL that is a part of another URL. */
const HTTPS_URL_PATTERN = /(?<![\w/=])https:\/\/.+/i;
/** Requires `www.` or a path, because a file name such as `song.mov` is also a valid host name. */
const SCHEMELESS_URL_PATTERN = /^[(']?(www\..+|[a-z\d.-]+\.[a-z]{2,}(?::\d+)?\/.*)/i;

function findUrlCandidate(words: string[]): string | undefined {
  const urlWithScheme = words.map(word => HTTPS_URL_PATTERN.exec(word)?.[0]).find(Boolean);
  const schemelessUrl = words.map(word => SCHEMELESS_URL_PATTERN.exec(word)?.[1]).find(Boolean);
  return urlWithScheme ?? (schemelessUrl && `https://${schemelessUrl}`);
}

/** Keeps a closing parenthesis when `url` also contains the opening one. */
function trimPunctuation(url: string): string {
  return url.replace(url.includes('(') ? /[.,;:!?']+$/ : /[.,;:!?')]+$/, '');
}

/** Returns the first HTTPS URL in pasted `text`, if it has a domain name and no credentials. */
export function extractHttpsUrl(text: string): string | null {
  const candidate = findUrlCandidate(text.split(SEPARATOR_PATTERN));
  if (!candidate) return null;
  try {
    const { href, hostname, username, password } = new URL(trimPunctuation(candidate));
    return z.regexes.domain.test(hostname) && !username && !password ? href : null;
  } catch {
    return null;
  }
}
