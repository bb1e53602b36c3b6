import type { Page } from '@playwright/test';

const MINIMUM_TARGET_SIZE = 48;

const CONTROL_SELECTOR = [
  'button',
  'input',
  ...['button', 'checkbox', 'link', 'menuitem', 'radio', 'tab'].map(
    role => `[role=${role}]`,
  ),
].join();

export const listSmallTargets = (page: Page) =>
  page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (elements: HTMLElement[], minimumSize) =>
        elements
          .filter(
            ({ offsetWidth, offsetHeight }) =>
              Math.min(offsetWidth, offsetHeight) < minimumSize,
          )
          .map(
            ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
              `${ariaLabel ?? textContent}: ${offsetWidth} x ${offsetHeight}`,
          ),
      MINIMUM_TARGET_SIZE,
    );

/** The text and controls that cross a side of the window, whether clipped or scrollable. */
export const listSidewaysOverflows = (page: Page) =>
  page
    .locator(`[dir=auto], ${CONTROL_SELECTOR}`)
    .filter({ visible: true })
    .evaluateAll(elements =>
      elements
        .filter(element => {
          const { left, right } = element.getBoundingClientRect();
          return Math.round(left) < 0 || Math.round(right) > window.innerWidth;
        })
        .map(({ ariaLabel, textContent }) => ariaLabel ?? textContent),
    );
