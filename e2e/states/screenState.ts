import { expect, type Locator } from '@playwright/test';
import type { Device } from '../support/device';

/** Brings a fresh install to one state, and returns an element that only that state shows. */
export type OpenState = (device: Device) => Promise<Locator>;

export type ScreenStates = Record<string, OpenState>;

const START_TIME = new Date('2027-03-09T03:12:00-05:00');
const ANIMATION_LIMIT_MS = 500;

/** Resolves once the state is on screen, with its fonts loaded and its animations finished. */
export const showState = async (device: Device, openState: OpenState) => {
  const { page } = device;
  await page.clock.setSystemTime(START_TIME);
  await expect(await openState(device)).toBeVisible();
  await page.evaluate(async () => {
    await document.fonts.ready;
  });
  await page.clock.runFor(ANIMATION_LIMIT_MS);
};
