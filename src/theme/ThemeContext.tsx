import { createContext, useContext, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { themes, type Appearance, type Theme } from './themes';

const ThemeContext = createContext<Theme>(themes.dark);

interface Props {
  appearance: Appearance;
  children: ReactNode;
}

export function AppearanceProvider({ appearance, children }: Props): ReactNode {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[appearance === 'system' ? systemThemeName : appearance];
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
