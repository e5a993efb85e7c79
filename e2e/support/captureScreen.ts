import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Locator, type Page } from '@playwright/test';
import { setFullscreen } from './pageActions';
import { scaleText } from './scaleText';

const OUTPUT_DIRECTORY = 'build/screenshots';
/** Covers the layout events and the sheet animation that follow a resize. */
const RESIZE_DURATION_MS = 400;
const PORTRAIT = { width: 372, height: 760 };

const VARIANTS = [
  { name: 'dark', appearance: 'dark', size: PORTRAIT },
  { name: 'light', appearance: 'light', size: PORTRAIT },
  { name: 'high-contrast', appearance: 'highContrast', size: PORTRAIT },
  { name: 'narrow', appearance: 'light', size: { width: 320, height: 600 } },
  { name: 'landscape', appearance: 'dark', size: { width: 760, height: 372 } },
  { name: 'large-text', appearance: 'light', size: PORTRAIT, fontScale: 2 },
];

function isSavingScreenshots() {
  return test.info().project.name === 'screenshots';
}

async function setAppearance(page: Page, appearance: string) {
  await page
    .locator('.sidebar select')
    .first()
    .selectOption(appearance, { force: true });
}

async function saveScreenshots(frame: Locator, name: string) {
  const page = frame.page();
  const originalSize = page.viewportSize()!;
  await setFullscreen(frame, true);
  for (const variant of VARIANTS) {
    await setAppearance(page, variant.appearance);
    await page.setViewportSize(variant.size);
    const style = variant.fontScale
      ? await scaleText(frame, variant.fontScale)
      : null;
    await page.waitForTimeout(RESIZE_DURATION_MS);
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${name}.${variant.name}.png`,
      caret: 'initial',
    });
    await style?.evaluate(element => element.remove());
  }
  await setFullscreen(frame, false);
  await page.setViewportSize(originalSize);
  await page.waitForTimeout(RESIZE_DURATION_MS);
}

async function expectNoAccessibilityViolations(frame: Locator, name: string) {
  const page = frame.page();
  const frameLabel = await frame.getAttribute('aria-label');
  for (const appearance of ['dark', 'light']) {
    await setAppearance(page, appearance);
    // A fade in progress has a lower contrast than the finished screen.
    await expect(async () => {
      const { violations } = await new AxeBuilder({ page })
        .include(`.phone[aria-label="${frameLabel}"]`)
        .analyze();
      const descriptions = violations.flatMap(({ id, nodes }) =>
        nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
      );
      expect(descriptions, `${name} in ${appearance}`).toEqual([]);
    }).toPass({ timeout: 10_000 });
  }
}

/**
 * Checks the state that `frame` shows with axe, or, under `npm run screenshots`,
 * saves it in every variant.
 */
export async function captureScreen(frame: Locator, name: string) {
  if (isSavingScreenshots()) {
    await saveScreenshots(frame, name);
  } else {
    await expectNoAccessibilityViolations(frame, name);
  }
  await setAppearance(frame.page(), 'system');
}

/** Saves one image, for a state that a resize would end, such as a held key. */
export async function captureSingleVariant(frame: Locator, name: string) {
  if (isSavingScreenshots()) {
    await frame.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
  }
}
