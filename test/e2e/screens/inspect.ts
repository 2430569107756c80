import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { applyFontScale, listTextDefects } from './layout';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 1280, height: 800 },
  { width: 390, height: 844 },
];
const MAX_SCREENSHOT_HEIGHT = 2800;
const SCREENSHOT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY;

async function resizeViewport(page, viewport, fontScale) {
  await page.setViewportSize(viewport);
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
  if (fontScale) await page.evaluate(applyFontScale, fontScale);
}

/** Saves the viewport, and for a screen that scrolls, a second picture of its whole height. */
async function saveScreenshots(page, name, viewport, fontScale) {
  const saveScreenshot = (suffix) =>
    page.screenshot({
      path: path.join(SCREENSHOT_DIRECTORY, `${name}.${viewport.width}${suffix}.png`),
      style: '#camera-roll-toggle { display: none }',
    });
  await saveScreenshot('');
  const hiddenHeight = await page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div')]
        .filter((element) => getComputedStyle(element).overflowY === 'auto')
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
  if (hiddenHeight === 0 || (await page.getByRole('dialog').count()) > 0) return;
  const height = Math.min(MAX_SCREENSHOT_HEIGHT, viewport.height + hiddenHeight);
  await resizeViewport(page, { ...viewport, height }, fontScale);
  await saveScreenshot('.whole');
}

export async function expectIntactText(page, name, fontScale) {
  for (const viewport of VIEWPORTS) {
    await resizeViewport(page, viewport, fontScale);
    expect.soft(await page.evaluate(listTextDefects), `${name} at ${viewport.width}`).toEqual([]);
    if (SCREENSHOT_DIRECTORY) await saveScreenshots(page, name, viewport, fontScale);
  }
}

export async function expectAccessible(page, name) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude('#camera-roll-toggle')
    .analyze();
  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect.soft(descriptions, name).toEqual([]);
}
