import { sortedIndex } from '../lists';
import { otherFormsOf, roleOf, withoutFlat, type WordRole } from './vocabulary';
import { isNumber, isOneSlipFrom, wordsOf } from './words';

/** One typed word, and the indexed words that it could mean. */
export interface Term {
  text: string;
  role: WordRole;
  isNumber: boolean;
  words: number[];
  /** How far every indexed word is from what was typed: 0 for the word itself, infinite if not among `words`. */
  doubts: Float32Array;
}

const DOUBT = {
  otherForm: 0.05,
  unfinished: 0.45,
  shortened: 1.2,
  slip: 1.7,
  unfinishedSlip: 2.6,
  slipOfKnownWord: 0.6,
};
const MIN_LETTERS = { slip: 3, unfinishedSlip: 5, half: 2 };
const MAX_TERMS = 14;
const MAX_CHARACTERS = 200;

export function termsOf(query: string, words: readonly string[]): Term[] {
  const typed = withoutFlat(wordsOf(query.slice(0, MAX_CHARACTERS)).slice(0, MAX_TERMS));
  const lastWord = typed.findLastIndex((text) => !isNumber(text));
  let room = MAX_TERMS - typed.length;
  return typed.flatMap((text, index) => {
    const term = termOf(text, words, index === typed.length - 1 || (index === lastWord && text.length > 3));
    if (term.words.length > 0 || term.isNumber || room-- <= 0) return [term];
    return splitInTwo(text, words)?.map((half) => termOf(half, words, false)) ?? [term];
  });
}

/** Whether a term says enough to look names up by. */
export function isTelling({ role, isNumber: isNumeric, text }: Term): boolean {
  return role === 'key' && !isNumeric && text.length > 2;
}

function termOf(text: string, words: readonly string[], mayBeUnfinished: boolean): Term {
  const doubts = new Float32Array(words.length).fill(Infinity);
  const term: Term = { text, role: roleOf(text), isNumber: isNumber(text), words: [], doubts };
  const allow = (word: number, doubt: number): void => {
    if (doubts[word] !== Infinity) return;
    doubts[word] = doubt;
    term.words.push(word);
  };
  allow(idOf(text, words), 0);
  for (const form of otherFormsOf(text)) allow(idOf(form, words), DOUBT.otherForm);

  if (mayBeUnfinished || (term.role === 'key' && !term.isNumber)) {
    const doubt = mayBeUnfinished && !term.isNumber ? DOUBT.unfinished : DOUBT.shortened;
    for (let word = sortedIndex(words, text); words[word]?.startsWith(text); word++) allow(word, doubt);
  }
  if (text.length < MIN_LETTERS.slip || term.isNumber) return term;
  // A word that exists as typed is less likely to be a slip.
  const known = idOf(text, words) >= 0 ? DOUBT.slipOfKnownWord : 0;
  const [first, second] = [text.charCodeAt(0), text.charCodeAt(1)];
  for (let id = 0; id < words.length; id++) {
    const word = words[id]!;
    if (word.length < text.length - 1 || (!mayBeUnfinished && word.length > text.length + 1)) continue;
    const a = word.charCodeAt(0);
    const b = word.charCodeAt(1);
    // A slip leaves one of the first two letters in one of the first two places.
    if (a !== first && b !== second && a !== second && b !== first) continue;
    if (isOneSlipFrom(text, word, false)) allow(id, DOUBT.slip + known);
    else if (mayBeUnfinished && text.length >= MIN_LETTERS.unfinishedSlip && isOneSlipFrom(text, word, true)) {
      allow(id, DOUBT.unfinishedSlip + known);
    }
  }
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
