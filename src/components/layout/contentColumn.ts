import type { ViewStyle } from 'react-native';

/** Keeps lines readable in landscape and on tablets. */
export const contentColumn = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: 680,
} as const satisfies ViewStyle;
