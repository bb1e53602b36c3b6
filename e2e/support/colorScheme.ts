import { expect, type Page } from '@playwright/test';

const readTextColor = (page: Page) =>
  page
    .getByRole('button')
    .locator('[dir=auto]')
    .first()
    .evaluate(element => getComputedStyle(element).color);

/** Paper's buttons fade to their new color in the browser. */
const finishTransitions = (page: Page) =>
  page.evaluate(() =>
    document
      .getAnimations()
      .filter(animation => animation instanceof CSSTransition)
      .forEach(transition => transition.finish()),
  );

/** Calls `visit` in light, then again once the app has rendered in dark. */
export const forEachColorScheme = async (
  page: Page,
  visit: (colorScheme: 'light' | 'dark') => Promise<void>,
) => {
  await finishTransitions(page);
  await visit('light');
  const lightColor = await readTextColor(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(() => readTextColor(page)).not.toBe(lightColor);
  await finishTransitions(page);
  await visit('dark');
};
