const darkColors = {
  background: '#000000',
  cardBackground: '#141414',
  /** Inputs and tracks. */
  controlBackground: '#1C1C1E',
  /** The selected segment of a track. */
  selectedBackground: '#2C2C2E',
  divider: '#2C2C2E',
  foreground: '#FFFFFF',
  foregroundMuted: '#98989F',
  primary: '#30D158',
  onPrimary: '#04210D',
  primaryTint: 'rgba(48, 209, 88, 0.14)',
  error: '#FF6961',
  errorTint: 'rgba(255, 105, 97, 0.14)',
  warning: '#FFB340',
  warningTint: 'rgba(255, 179, 64, 0.14)',
  favorite: '#FFB340',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  keyboardBackground: '#0A0A0A',
  keyBackground: '#2C2C2E',
  modifierKeyBackground: '#1C1C1E',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

const lightColors: Colors = {
  background: '#F5F5F7',
  cardBackground: '#FFFFFF',
  controlBackground: '#E8E8ED',
  selectedBackground: '#FFFFFF',
  divider: '#DCDCE1',
  foreground: '#1C1C1E',
  foregroundMuted: '#5E5E63',
  primary: '#14732F',
  onPrimary: '#FFFFFF',
  primaryTint: 'rgba(48, 209, 88, 0.14)',
  error: '#C4271E',
  errorTint: '#FCE9E8',
  warning: '#8F5200',
  warningTint: 'rgba(255, 179, 64, 0.2)',
  favorite: '#C77700',
  backdrop: 'rgba(0, 0, 0, 0.4)',
  keyboardBackground: '#EDEDF1',
  keyBackground: '#FFFFFF',
  modifierKeyBackground: '#D8D8DF',
};

const highContrastColors: Colors = {
  ...darkColors,
  cardBackground: '#000000',
  divider: '#98989F',
  foregroundMuted: '#D8D8DF',
  primary: '#5CF083',
  error: '#FFA39E',
  warning: '#FFCC80',
  keyboardBackground: '#000000',
  keyBackground: '#1C1C1E',
  modifierKeyBackground: '#000000',
};

export interface Theme {
  colors: Colors;
  isDark: boolean;
  /** The style that outlines cards, controls and keys. Visible in high contrast only. */
  outline: { borderWidth: number; borderColor: string };
}

const NO_OUTLINE = { borderWidth: 0, borderColor: 'transparent' };

export const themes = {
  light: { colors: lightColors, isDark: false, outline: NO_OUTLINE },
  dark: { colors: darkColors, isDark: true, outline: NO_OUTLINE },
  highContrast: {
    colors: highContrastColors,
    isDark: true,
    outline: { borderWidth: 1, borderColor: highContrastColors.divider },
  },
} satisfies Record<string, Theme>;

export type Appearance = 'system' | keyof typeof themes;
