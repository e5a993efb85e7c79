import { expect, type Locator } from '@playwright/test';
import type { Phone } from './Phone';

/** Suspends the matching requests until the returned function is called. */
export async function suspendRequests({ page }: Phone, url: string | RegExp) {
  let resumeRequests!: () => void;
  const resumption = new Promise<void>(resolve => (resumeRequests = resolve));
  await page.route(url, async route => {
    await resumption;
    await route.fallback();
  });
  return resumeRequests;
}

/** Stops the page's timers, so that a slow machine cannot turn a touch into a long press. */
export async function pauseClock({ page }: Phone) {
  await page.clock.pauseAt(Date.now() + 60_000);
}

/** Makes every cache query reject. */
export async function failCacheReads({ page }: Phone) {
  await page.evaluate(() => {
    window.services.database.query = () =>
      Promise.reject(new Error('disk I/O error'));
  });
}

/** Makes a phone's frame fill the viewport, or restores it. */
export async function setFullscreen(frame: Locator, isFullscreen: boolean) {
  await frame.evaluate(
    (element, force) => element.classList.toggle('fullscreen', force),
    isFullscreen,
  );
}

export async function getCenter(element: Locator) {
  const { x, y, width, height } = (await element.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Presses the mouse button on `element` and moves it, without releasing it. */
export async function startDrag(
  element: Locator,
  deltaX: number,
  deltaY: number,
) {
  await element.hover();
  const { x, y } = await getCenter(element);
  const { mouse } = element.page();
  await mouse.down();
  await mouse.move(x + deltaX, y + deltaY, { steps: 10 });
}

export async function dragBy(element: Locator, deltaX: number, deltaY: number) {
  await startDrag(element, deltaX, deltaY);
  await element.page().mouse.up();
}

/** Scrolls the virtualized list that contains `visibleRow` down to `targetRow`. */
export async function scrollToRow(visibleRow: Locator, targetRow: Locator) {
  await visibleRow.hover();
  await expect(async () => {
    await visibleRow.page().mouse.wheel(0, 5000);
    await expect(targetRow).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
}
