import { expect, test } from './support/test';

test('the app starts under its content security policy, with WebGL for the map', async ({ page }) => {
  const response = await page.goto('/');
  await expect(page.locator('#root > *').first()).toBeAttached();
  const policy = response!.headers()['content-security-policy']!.split(';');
  expect(policy).toContain("script-src 'self'");
  expect(await page.evaluate(() => document.createElement('canvas').getContext('webgl2') !== null)).toBe(true);
});
