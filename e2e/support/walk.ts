import type { Locator } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import { type Language, LANGUAGES } from '@shared/language';

import { RESOURCES } from '../../client/i18n/allTexts';
import { enlargeText, expectToFit } from './layout';
import { test as base, expect, expectAccessible } from './test';

export interface Look {
  viewport: { width: number; height: number };
  colorScheme: 'light' | 'dark';
  language: Language;
  /** Large text and long names. */
  isStrained: boolean;
}

const SIZES = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

const EVERY_LOOK: Look[] = [false, true].flatMap((isStrained) =>
  SIZES.flatMap((viewport) =>
    (['light', 'dark'] as const).flatMap((colorScheme) =>
      LANGUAGES.map((language) => ({ viewport, colorScheme, language, isStrained })),
    ),
  ),
);

/** The first and the last differ in everything. */
export const LOOKS = process.env.WALK === 'all' ? EVERY_LOOK : [EVERY_LOOK[0]!, EVERY_LOOK.at(-1)!];

export const nameOf = ({ viewport, colorScheme, language, isStrained }: Look): string =>
  [viewport.width, colorScheme, language, isStrained ? 'strained' : 'plain'].join('-');

interface Walk {
  t: TFunction;
  /** Taps the topmost button whose name holds these words. */
  tap(name: string): Promise<void>;
  /** Waits for `shown`, then photographs the screen and checks it. */
  see(picture: string, shown: string | Locator): Promise<void>;
}

export const test = base.extend<{ look: Look; walk: Walk }>({
  look: [LOOKS[0]!, { option: true }],
  viewport: ({ look }, provide) => provide(look.viewport),
  colorScheme: ({ look }, provide) => provide(look.colorScheme),
  locale: ({ look }, provide) => provide({ en: 'en-US', es: 'es-UY' }[look.language]),

  async walk({ page, look }, provide, { project }) {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await provide({
      t: await createInstance().init({
        resources: RESOURCES,
        lng: look.language,
        interpolation: { escapeValue: false },
      }),
      tap: (name) => page.getByRole('button', { name }).last().click(),
      async see(picture, shown) {
        const sign = typeof shown === 'string' ? page.getByText(shown) : shown;
        await expect(sign.filter({ visible: true }).first()).toBeVisible();
        if (look.isStrained) await enlargeText(page);
        await expectAccessible(page);
        await page.screenshot({ path: `${project.outputDir}/walk/${nameOf(look)}/${picture}.png` });
        await expectToFit(page, picture);
      },
    });
  },
});
