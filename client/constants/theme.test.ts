import { hex } from 'wcag-contrast';

import { BRAND, PALETTES } from './theme';

const TONES = ['accent', 'success', 'warning', 'danger', 'muted'] as const;

it.each(Object.entries(PALETTES))('keeps every %s text colour at 4.5:1 on each ground it is used on', (_, colors) => {
  const grounds = [colors.page, colors.surface, colors.field];
  const pairs = [
    ...TONES.flatMap((tone) => [...grounds, colors[`${tone}Tint`]].map((ground) => [colors[tone], ground])),
    ...[...grounds, ...TONES.map((tone) => colors[`${tone}Tint`])].flatMap((ground) => [
      [colors.text, ground],
      [colors.muted, ground],
    ]),
    ...BRAND.gradient.map((ground) => [colors.onBrand, ground]),
  ];
  expect(pairs.filter(([text, ground]) => hex(text!, ground!) < 4.5)).toEqual([]);
});
