import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { radii } from '../../constants/layout';
import { useTheme } from '../../theme/ThemeContext';
import { getKeyCenter } from '../input/geometry';
import { useKeyboard } from '../KeyboardContext';
import { useContainerState } from '../useContainerState';
import { getShiftedText } from './keyAppearance';

/** Above the top row, a popup must fit in the toolbar's height: nothing is drawn outside the keyboard. */
const POPUP_HEIGHT = 48;
const PREVIEW_WIDTH = 46;

/** The enlarged character above a pressed key, or its long-press characters. */
export function KeyPopups({ areaWidth }: { areaWidth: number }): ReactNode {
  const { colors } = useTheme();
  const { typing, touches } = useKeyboard();
  const previewKey = useContainerState(
    touches.state,
    state => state.previewKey,
  );
  const popup = useContainerState(touches.state, state => state.popup);
  const shiftMode = useContainerState(typing.shift.state, state => state.mode);
  const bubbleStyle = [
    styles.bubble,
    { backgroundColor: colors.keyBackground, borderColor: colors.divider },
  ];

  if (popup !== null) {
    const { x, y, texts, cellWidth, selectedIndex } = popup;
    const width = texts.length * cellWidth;
    return (
      <View
        testID="key-alternates"
        style={[bubbleStyle, { left: x, top: y - POPUP_HEIGHT, width }]}
      >
        {texts.map((text, index) => (
          <View
            key={text}
            style={[
              styles.cell,
              index === selectedIndex && { backgroundColor: colors.primary },
            ]}
          >
            <AppText
              allowFontScaling={false}
              size={text.length > 1 ? 'body' : 'title'}
              color={index === selectedIndex ? 'onPrimary' : 'foreground'}
            >
              {getShiftedText(text, shiftMode)}
            </AppText>
          </View>
        ))}
      </View>
    );
  }

  if (previewKey?.definition.type !== 'character') {
    return null;
  }
  const left = Math.min(
    Math.max(getKeyCenter(previewKey).x - PREVIEW_WIDTH / 2, 0),
    areaWidth - PREVIEW_WIDTH,
  );
  return (
    <View
      testID="key-preview"
      style={[
        bubbleStyle,
        { left, top: previewKey.y - POPUP_HEIGHT, width: PREVIEW_WIDTH },
      ]}
    >
      <View style={styles.cell}>
        <AppText allowFontScaling={false} size="display">
          {getShiftedText(previewKey.definition.text, shiftMode)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    position: 'absolute',
    flexDirection: 'row',
    height: POPUP_HEIGHT,
    padding: 2,
    borderWidth: 1,
    borderRadius: radii.md,
    boxShadow: '0 2px 10px rgba(0, 0, 0, 0.35)',
    pointerEvents: 'none',
  },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
  },
});
