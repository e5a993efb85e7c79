export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
} as const;

export const radii = { sm: 8, md: 12, lg: 16, xl: 20, pill: 999 } as const;

export const iconSizes = { sm: 14, md: 18, lg: 22, xl: 34 } as const;

export const MIN_TOUCH_TARGET = 48;

export const PRESSED_OPACITY = 0.6;

export const DISABLED_OPACITY = 0.4;
