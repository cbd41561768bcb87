import type { Member } from '@kinbell/domain';

import { splitWords } from '../text/splitWords';

/** Returns the member with the most words of their name in `text`, unless several tie. */
export function findNamedMember(members: Member[], text: string): Member | undefined {
  const spokenWords = splitWords(text);

  function isSpoken(nameWord: string): boolean {
    // Chinese has no spaces between words.
    const isChinese = /\p{Script=Han}/u.test(nameWord);
    return spokenWords.some(word => (isChinese ? word.includes(nameWord) : word === nameWord));
  }

  const matchCounts = members.map(member => splitWords(member.displayName).filter(isSpoken).length);
  const maxMatchCount = Math.max(1, ...matchCounts);
  const bestMatches = members.filter((_, index) => matchCounts[index] === maxMatchCount);
  return bestMatches.length === 1 ? bestMatches[0] : undefined;
}
