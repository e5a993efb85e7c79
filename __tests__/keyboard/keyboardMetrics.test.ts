import { getKeyboardMetrics } from '../../src/keyboard/keyboardMetrics';

const PORTRAIT_WINDOW = { width: 372, height: 800 };

test('the keys are lower in landscape, even if the window still reports portrait', () => {
  expect(getKeyboardMetrics(760, PORTRAIT_WINDOW).keysHeight).toBeLessThan(
    PORTRAIT_WINDOW.width / 2,
  );
});

test('the keys do not stretch across a wide tablet', () => {
  const { keysWidth } = getKeyboardMetrics(1280, { width: 1280, height: 800 });
  expect(keysWidth).toBeLessThan(1000);
});
