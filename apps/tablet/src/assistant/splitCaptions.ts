import type { Locale } from '@kinbell/domain';

/** Fits the smallest tablet at the largest text size. */
const MAX_CAPTION_LENGTHS: Record<Locale, number> = { en: 140, es: 140, zh: 64 };
const SENTENCE_BOUNDARY_PATTERN = /(?<=[.!?]\s|[。！？])/;

/** Groups the sentences of `text` into captions that need no scrolling. No sentence is split. */
export function splitCaptions(text: string, locale: Locale): string[] {
  const captions: string[] = [];
  let caption = '';
  for (const sentence of text.split(SENTENCE_BOUNDARY_PATTERN)) {
    if (caption && caption.length + sentence.length > MAX_CAPTION_LENGTHS[locale]) {
      captions.push(caption.trim());
      caption = '';
    }
    caption += sentence;
  }
  return [...captions, caption.trim()];
}
