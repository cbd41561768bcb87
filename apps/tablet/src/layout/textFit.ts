import type { TextVariant } from '@kinbell/ui';

const FULL_WIDTH_PATTERN = /[\u3000-\u9fff\uff00-\uff60]/g;
const LARGE_VARIANTS = ['display', 'title', 'heading'] as const;

type MaxColumnCounts = Partial<Record<(typeof LARGE_VARIANTS)[number], number>>;

/** Returns the length of `text`, in which a full-width (Chinese) character counts as 2. */
export function countColumns(text: string): number {
  return text.length + (text.match(FULL_WIDTH_PATTERN)?.length ?? 0);
}

/** Returns the largest variant whose entry in `maxColumnCounts` admits `text`, or else `label`. */
export function chooseTextVariant(text: string, maxColumnCounts: MaxColumnCounts): TextVariant {
  const columnCount = countColumns(text);
  return LARGE_VARIANTS.find(variant => columnCount <= (maxColumnCounts[variant] ?? -1)) ?? 'label';
}
