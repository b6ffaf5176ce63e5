import { textsIn } from './allTexts';

const placeholders = (texts: object): object =>
  Object.entries(texts)
    .map(([key, text]) => [
      key,
      typeof text === 'string' ? [...new Set(text.match(/{{\w+}}/g))].sort() : placeholders(text),
    ])
    .sort();

it('fills the same placeholders in Spanish as in English', () => {
  expect(placeholders(textsIn('es'))).toEqual(placeholders(textsIn('en')));
});
