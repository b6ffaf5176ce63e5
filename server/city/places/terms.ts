import { sortedIndex } from '../lists';
import { isNumber, isOneSlipFrom, otherFormsOf, roleOf, type WordRole, wordsOf } from './words';

/** One typed word, and the indexed words that it could mean. */
export interface Term {
  text: string;
  role: WordRole;
  isNumber: boolean;
  /** How far each word is from what was typed: 0 for the word itself. */
  doubts: Map<number, number>;
}

const DOUBT = { otherForm: 0.05, unfinished: 0.45, shortened: 1.2, slip: 1.7, unfinishedSlip: 2.6 };
const MIN_LETTERS = { slip: 3, unfinishedSlip: 5, half: 2 };
const MAX_TERMS = 14;

export function termsOf(query: string, words: readonly string[]): Term[] {
  const typed = wordsOf(query).slice(0, MAX_TERMS);
  const lastWord = typed.findLastIndex((text) => !isNumber(text));
  return typed.flatMap((text, index) => {
    const term = termOf(text, words, index === typed.length - 1 || (index === lastWord && text.length > 3));
    if (term.doubts.size > 0 || term.isNumber) return [term];
    return splitInTwo(text, words)?.map((half) => termOf(half, words, false)) ?? [term];
  });
}

function termOf(text: string, words: readonly string[], mayBeUnfinished: boolean): Term {
  const term: Term = { text, role: roleOf(text), isNumber: isNumber(text), doubts: new Map() };
  const allow = (word: number, doubt: number): void => {
    if (word >= 0 && !term.doubts.has(word)) term.doubts.set(word, doubt);
  };
  allow(idOf(text, words), 0);
  for (const form of otherFormsOf(text)) allow(idOf(form, words), DOUBT.otherForm);

  if (mayBeUnfinished || (term.role === 'key' && !term.isNumber)) {
    const doubt = mayBeUnfinished && !term.isNumber ? DOUBT.unfinished : DOUBT.shortened;
    for (let word = sortedIndex(words, text); words[word]?.startsWith(text); word++) allow(word, doubt);
  }
  if (text.length < MIN_LETTERS.slip || term.isNumber) return term;
  words.forEach((word, id) => {
    // A slip leaves one of the first two letters in one of the first two places.
    if (word[0] !== text[0] && word[1] !== text[1] && word[0] !== text[1] && word[1] !== text[0]) return;
    if (isOneSlipFrom(text, word, false)) allow(id, DOUBT.slip);
    else if (mayBeUnfinished && text.length >= MIN_LETTERS.unfinishedSlip && isOneSlipFrom(text, word, true)) {
      allow(id, DOUBT.unfinishedSlip);
    }
  });
  return term;
}

function idOf(word: string, words: readonly string[]): number {
  const id = sortedIndex(words, word);
  return words[id] === word ? id : -1;
}

/** For a missed space. */
function splitInTwo(text: string, words: readonly string[]): string[] | undefined {
  for (let at = MIN_LETTERS.half; at <= text.length - MIN_LETTERS.half; at++) {
    const halves = [text.slice(0, at), text.slice(at)];
    if (halves.every((half) => idOf(half, words) >= 0 || roleOf(half) !== 'key')) return halves;
  }
  return undefined;
}
