import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Locator, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = 'build/screenshots';
const PORTRAIT = { width: 372, height: 760 };

const VARIANTS = [
  { name: 'dark', appearance: 'dark', size: PORTRAIT },
  { name: 'light', appearance: 'light', size: PORTRAIT },
  { name: 'high-contrast', appearance: 'highContrast', size: PORTRAIT },
  { name: 'narrow', appearance: 'light', size: { width: 320, height: 600 } },
  { name: 'landscape', appearance: 'dark', size: { width: 760, height: 372 } },
  { name: 'large-text', appearance: 'light', size: PORTRAIT, fontScale: 2 },
];

async function setAppearance(page: Page, appearance: string) {
  await page
    .locator('.sidebar select')
    .first()
    .selectOption(appearance, { force: true });
}

/**
 * react-native-web has no font scale, so this multiplies the rendered sizes.
 * The keyboard is left out, because it caps its own scale.
 */
function scaleText(frame: Locator, fontScale: number) {
  return frame.evaluateHandle((root, scale) => {
    const elements = [
      ...root.querySelectorAll<HTMLElement>('[dir], span, input, textarea'),
    ].filter(element => !element.closest('.messaging-app'));
    const rules = elements.map((element, index) => {
      element.dataset.textIndex = String(index);
      const { fontSize, lineHeight } = getComputedStyle(element);
      return `[data-text-index="${index}"] {
        font-size: calc(${fontSize} * ${scale}) !important;
        line-height: calc(${lineHeight} * ${scale}) !important;
      }`;
    });
    const style = document.createElement('style');
    style.textContent = rules.join('\n');
    return document.head.appendChild(style);
  }, fontScale);
}

async function saveScreenshots(frame: Locator, name: string) {
  const page = frame.page();
  const originalSize = page.viewportSize()!;
  await frame.evaluate(element => element.classList.add('fullscreen'));
  for (const variant of VARIANTS) {
    await setAppearance(page, variant.appearance);
    await page.setViewportSize(variant.size);
    const style = variant.fontScale
      ? await scaleText(frame, variant.fontScale)
      : null;
    // Layout events and sheet animations follow a resize.
    await page.waitForTimeout(400);
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${name}.${variant.name}.png`,
      caret: 'initial',
    });
    await style?.evaluate(element => element.remove());
  }
  await frame.evaluate(element => element.classList.remove('fullscreen'));
  await page.setViewportSize(originalSize);
  await page.waitForTimeout(400);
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
  if (test.info().project.name === 'screenshots') {
    await saveScreenshots(frame, name);
  } else {
    await expectNoAccessibilityViolations(frame, name);
  }
  await setAppearance(frame.page(), 'system');
}
