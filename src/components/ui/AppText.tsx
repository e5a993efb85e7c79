import { createContext, useContext, type ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import type { ColorName } from '../../theme/themes';
import {
  fontFamilies,
  textSizes,
  type FontWeight,
  type TextSize,
} from '../../theme/typography';

/** Caps the system font scale below it, for a surface that cannot grow. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);

interface Props extends TextProps {
  size?: TextSize;
  weight?: FontWeight;
  color?: ColorName;
}

export function AppText({
  size = 'body',
  weight = 'regular',
  color = 'foreground',
  style,
  ...textProps
}: Props): ReactNode {
  const { colors } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[
        textSizes[size],
        { color: colors[color], fontFamily: fontFamilies[weight] },
        style,
      ]}
    />
  );
}
