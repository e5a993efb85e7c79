import type { Size } from './input/geometry';
import type { KeyboardState } from './input/keyboardState';

export const TOP_BORDER_HEIGHT = 1;
export const STATUS_LINE_HEIGHT = 24;
const TOOLBAR_HEIGHT = 48;
export const BOTTOM_PADDING = 4;
const EMOJI_SEARCH_HEIGHT = 104;
const SIDE_PADDING = 2;
export const MAX_CONTENT_WIDTH = 960;

const TABLET_WIDTH = 600;
const LANDSCAPE_SCREEN_HEIGHT = 500;
const SMALL_SCREEN_HEIGHT = 700;

interface Heights {
  keysHeight: number;
  panelHeight: number;
  /** A panel above the keys. */
  compactPanelHeight: number;
  /** The fill-in step above the keys, with its own header in place of the toolbar. */
  compactFillInHeight: number;
}

const PHONE_HEIGHTS: Heights = {
  keysHeight: 216,
  panelHeight: 304,
  compactPanelHeight: 172,
  compactFillInHeight: 180,
};

const SMALL_PHONE_HEIGHTS: Heights = {
  keysHeight: 200,
  panelHeight: 264,
  compactPanelHeight: 124,
  compactFillInHeight: 172,
};

const LANDSCAPE_HEIGHTS: Heights = {
  keysHeight: 148,
  panelHeight: 184,
  compactPanelHeight: 56,
  compactFillInHeight: 104,
};

const TABLET_HEIGHTS: Heights = { ...PHONE_HEIGHTS, keysHeight: 256 };

interface KeyboardMetrics extends Heights {
  keysWidth: number;
}

function getHeights(keyboardWidth: number, screenHeight: number): Heights {
  if (screenHeight < LANDSCAPE_SCREEN_HEIGHT) {
    return LANDSCAPE_HEIGHTS;
  }
  if (screenHeight < SMALL_SCREEN_HEIGHT) {
    return SMALL_PHONE_HEIGHTS;
  }
  return keyboardWidth < TABLET_WIDTH ? PHONE_HEIGHTS : TABLET_HEIGHTS;
}

/**
 * Without an Activity, `window` can keep its size from before a rotation, so
 * the orientation comes from `keyboardWidth`.
 */
export function getKeyboardMetrics(
  keyboardWidth: number,
  window: Size,
): KeyboardMetrics {
  const shortSide = Math.min(window.width, window.height);
  const longSide = Math.max(window.width, window.height);
  const isLandscape = keyboardWidth > (shortSide + longSide) / 2;
  return {
    ...getHeights(keyboardWidth, isLandscape ? shortSide : longSide),
    keysWidth: Math.min(keyboardWidth - 2 * SIDE_PADDING, MAX_CONTENT_WIDTH),
  };
}

/** `keys` is the height of the keys or of the emoji picker; 0 hides a section. */
export function getSectionHeights(
  metrics: Heights,
  { panel, focusedInput, isEmojiPickerOpen, emojiQuery }: KeyboardState,
): { bar: number; panel: number; keys: number } {
  const { keysHeight, panelHeight } = metrics;
  if (emojiQuery !== null) {
    return { bar: EMOJI_SEARCH_HEIGHT, panel: 0, keys: keysHeight };
  }
  if (panel === null) {
    const keys = isEmojiPickerOpen ? panelHeight : keysHeight;
    return { bar: TOOLBAR_HEIGHT, panel: 0, keys };
  }
  if (panel.name === 'fillIn') {
    return focusedInput === null
      ? { bar: 0, panel: TOOLBAR_HEIGHT + panelHeight, keys: 0 }
      : { bar: 0, panel: metrics.compactFillInHeight, keys: keysHeight };
  }
  return focusedInput === null
    ? { bar: TOOLBAR_HEIGHT, panel: panelHeight, keys: 0 }
    : {
        bar: TOOLBAR_HEIGHT,
        panel: metrics.compactPanelHeight,
        keys: keysHeight,
      };
}
