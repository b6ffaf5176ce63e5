import type { Page } from '@playwright/test';

export const FAR_AWAY = { latitude: 48.85, longitude: 2.35 };

/** From the next page load on. */
export async function loseWebGl(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = function (kind, ...rest) {
      return kind.startsWith('webgl') ? null : getContext.call(this, kind, ...rest);
    };
  });
}
