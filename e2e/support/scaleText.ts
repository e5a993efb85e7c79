import type { Locator } from '@playwright/test';

interface Fiber {
  return: Fiber | null;
  memoizedProps: {
    allowFontScaling?: boolean;
    maxFontSizeMultiplier?: number;
  } | null;
}

/**
 * Emulates the system font scale, which react-native-web lacks, by multiplying
 * the rendered sizes. Returns the style element to remove afterwards.
 */
export function scaleText(frame: Locator, fontScale: number) {
  return frame.evaluateHandle((root, scale) => {
    // react-native-web drops the props that cap the scale, so only the fiber has them.
    function getMaxScale(fiber: Fiber | null): number {
      if (fiber === null) {
        return scale;
      }
      const props = fiber.memoizedProps;
      return props?.allowFontScaling === false
        ? 1
        : (props?.maxFontSizeMultiplier ?? getMaxScale(fiber.return));
    }

    const textRoot = root.querySelector('.keyboard') ?? root;
    const elements = textRoot.querySelectorAll<HTMLElement>(
      '[dir], span, input, textarea',
    );
    const rules = [...elements].map((element, index) => {
      const [, fiber] = Object.entries(element).find(([key]) =>
        key.startsWith('__reactFiber'),
      )!;
      const multiplier = Math.min(scale, getMaxScale(fiber));
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.textIndex = String(index);
      return `[data-text-index="${index}"] {
        font-size: calc(${fontSize} * ${multiplier}) !important;
        line-height: calc(${lineHeight} * ${multiplier}) !important;
      }`;
    });
    const style = document.createElement('style');
    style.textContent = rules.join('\n');
    return document.head.appendChild(style);
  }, fontScale);
}
