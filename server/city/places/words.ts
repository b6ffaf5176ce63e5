/** Letters that Unicode does not treat as a base letter with an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ħ: 'h',
  ß: 'ss',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
  þ: 'th',
};

/** Text as the words to match on: lower case, with no accents, punctuation or leading zeros. */
export function wordsOf(text: string): string[] {
  const plain = text
    .replace(/[ºª]/g, ' ')
    .replace(/&/g, ' and ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}|['’](?=s\b)/gu, '')
    .replace(/[^ -~]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
  return (plain.match(/\p{L}+|\d+/gu) ?? []).map((word) => word.replace(/^0+(?=\d)/, ''));
}

export function isNumber(word: string): boolean {
  return /^\d+$/.test(word);
}

/** Whether one letter added, dropped, changed or swapped with the next turns `typed` into `word`, or into its start. */
export function isOneSlipFrom(typed: string, word: string, mayBeUnfinished: boolean): boolean {
  let same = 0;
  while (same < typed.length && typed[same] === word[same]) same++;
  const isSwap = typed[same] === word[same + 1] && typed[same + 1] === word[same];
  return (
    restMatches(typed, same + 1, word, same + 1, mayBeUnfinished) ||
    restMatches(typed, same, word, same + 1, mayBeUnfinished) ||
    restMatches(typed, same + 1, word, same, mayBeUnfinished) ||
    (isSwap && restMatches(typed, same + 2, word, same + 2, mayBeUnfinished))
  );
}

function restMatches(typed: string, from: number, word: string, wordFrom: number, mayBeUnfinished: boolean): boolean {
  if (!mayBeUnfinished && typed.length - from !== word.length - wordFrom) return false;
  for (let at = from; at < typed.length; at++) if (typed[at] !== word[at - from + wordFrom]) return false;
  return true;
}
