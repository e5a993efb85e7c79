import { useWindowDimensions } from 'react-native';

/** The upper bound of Android's compact height class. */
const COMPACT_HEIGHT = 480;

/** True for a phone in landscape, where a decoration would push the buttons out of view. */
export function useIsWindowShort(): boolean {
  return useWindowDimensions().height < COMPACT_HEIGHT;
}
