import type { ComponentProps, ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';

interface Props extends ComponentProps<typeof ScrollView> {
  ref?: Ref<ScrollView>;
}

/**
 * The app and the keyboard share React Native's focused-input state. While an
 * input of the app has focus, a default scroll view consumes taps to blur it.
 */
export function PanelScrollView(props: Props): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="always" tabIndex={0} {...props} />
  );
}
