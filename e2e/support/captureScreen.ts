import path from 'node:path';
import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/stack/paths';

const VIEWPORTS = {
  320: { width: 320, height: 640 },
  390: { width: 390, height: 844 },
  430: { width: 430, height: 932 },
};

/** Longer than any transition of the app. */
const ANIMATION_TIMEOUT_MS = 700;

/** Saves `screenshots/NAME-WIDTH.png` for each width, and restores the 390-point viewport. */
export async function captureScreen(
  page: Page,
  name: string,
  widths: (keyof typeof VIEWPORTS)[] = [390],
): Promise<void> {
  for (const width of widths) {
    await page.setViewportSize(VIEWPORTS[width]);
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, 'screenshots', `${name}-${width}.png`),
    });
  }
  await page.setViewportSize(VIEWPORTS[390]);
}
