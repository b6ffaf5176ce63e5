import { expect, type Page } from '@playwright/test';

/** Runs in the page. */
function layoutFaults(): string[] {
  const shown = (selector: string) =>
    [...document.querySelectorAll<HTMLElement>(selector)].filter((element) => element.checkVisibility());
  const nameOf = (element: HTMLElement) => element.ariaLabel ?? element.innerText;

  const small = shown('button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch]').filter(
    (control) => !control.closest('[aria-hidden=true]') && Math.min(control.offsetWidth, control.offsetHeight) < 44,
  );
  const scrollsSideways = (element: HTMLElement | null): boolean =>
    element !== null && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  const cut = shown('div[dir=auto]').filter((text) => {
    const { left, right } = text.getBoundingClientRect();
    return !text.closest('.maplibregl-map') && (left < 0 || right > innerWidth + 1) && !scrollsSideways(text);
  });
  return [
    ...small.map((each) => `Under 44 points: ${nameOf(each)}`),
    ...cut.map((each) => `Off the edge: ${nameOf(each)}`),
  ];
}

export async function expectToFit(page: Page, screen: string): Promise<void> {
  expect.soft(await page.evaluate(layoutFaults), screen).toEqual([]);
}

/** Does what a phone's text size setting does: text grows, and boxes and icons don't. Safe to repeat. */
export function enlargeText(page: Page): Promise<void> {
  return page.evaluate(() => {
    for (const rule of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
      if (!(rule instanceof CSSStyleRule)) continue;
      for (const size of ['fontSize', 'lineHeight'] as const) {
        if (rule.style[size].endsWith('px')) rule.style[size] = `${(parseFloat(rule.style[size]) * 1.3) / 16}rem`;
      }
    }
  });
}
