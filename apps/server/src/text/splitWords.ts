/** The Latin letters that Unicode does not decompose into a base letter and a diacritic. */
const BASE_LETTERS: Record<string, string> = { æ: 'ae', đ: 'd', ı: 'i', ł: 'l', ø: 'o', ß: 'ss' };

/** Returns the words of `text` in lower case and without diacritics, for comparing names. */
export function splitWords(text: string): string[] {
  const normalizedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[æđıłøß]/g, letter => BASE_LETTERS[letter]!);
  return normalizedText.match(/\p{Script=Han}+|(?:(?!\p{Script=Han})[\p{L}\p{N}])+/gu) ?? [];
}
