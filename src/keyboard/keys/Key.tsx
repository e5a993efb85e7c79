import { memo } from 'react';
import { StyleSheet, View, type AccessibilityActionInfo } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { PRESSED_OPACITY, radii } from '../../constants/layout';
import { usePlatform } from '../../platform/PlatformContext';
import { useTheme } from '../../theme/ThemeContext';
import type { ColorName } from '../../theme/themes';
import type { PositionedKey } from '../input/geometry';
import type { KeyDefinition } from '../input/layouts';
import type { ShiftMode } from '../input/ShiftState';
import type { TypingState } from '../input/TypingController';
import { useKeyboard } from '../KeyboardContext';
import { useContainerState } from '../useContainerState';
import {
  getKeyAppearance,
  getShiftedText,
  type KeyAppearance,
} from './keyAppearance';

const BACKGROUNDS: Record<KeyAppearance['kind'], ColorName> = {
  character: 'keyBackground',
  modifier: 'modifierKeyBackground',
  action: 'primary',
};

const CAPS_LOCK_ACTION = 'capsLock';
const INPUT_PICKER_ACTION = 'inputPicker';
/** Below this row height, in dp, the labels and gaps are smaller. */
const SHORT_ROW_HEIGHT = 44;
/** Below this cell width, in dp, a capital W would touch the key's edges. */
const NARROW_CELL_WIDTH = 32;

/** Returns `off` for a key that `mode` does not change, so that it does not render again. */
function getVisibleShiftMode(key: KeyDefinition, mode: ShiftMode): ShiftMode {
  if (key.type === 'shift') {
    return mode;
  }
  return key.type === 'character' && getShiftedText(key.text, mode) !== key.text
    ? 'on'
    : 'off';
}

/** A screen reader cannot hold and slide, so each long press is a named action. */
function getLongPressActions(
  key: KeyDefinition,
  shiftMode: ShiftMode,
): AccessibilityActionInfo[] {
  switch (key.type) {
    case 'character':
      return key.alternates.map(text => ({
        name: text,
        label: getShiftedText(text, shiftMode),
      }));
    case 'shift':
      return [{ name: CAPS_LOCK_ACTION, label: 'Caps lock' }];
    case 'space':
      return [{ name: INPUT_PICKER_ACTION, label: 'Choose keyboard' }];
    default:
      return [];
  }
}

interface Props {
  positionedKey: PositionedKey;
  typingState: TypingState;
}

/** Draws one key. The key area handles its touches; accessibility actions arrive here. */
export const Key = memo(function Key({
  positionedKey: { id, definition, x, y, width, height },
  typingState,
}: Props) {
  const { inputMethod } = usePlatform();
  const { colors, outline } = useTheme();
  const { typing, touches } = useKeyboard();
  const isPressed = useContainerState(touches.state, state =>
    state.pressedKeyIds.includes(id),
  );
  const shiftMode = useContainerState(typing.shift.state, state =>
    getVisibleShiftMode(definition, state.mode),
  );
  const { label, content, kind } = getKeyAppearance(
    definition,
    typingState,
    shiftMode,
  );
  const isShort = height < SHORT_ROW_HEIGHT;
  const isShiftActive = definition.type === 'shift' && shiftMode !== 'off';
  const color = kind === 'action' ? 'onPrimary' : 'foreground';

  const performAction = (actionName: string): void => {
    if (actionName === 'activate') {
      typing.activateKey(definition);
    } else if (actionName === CAPS_LOCK_ACTION) {
      typing.shift.lock();
    } else if (actionName === INPUT_PICKER_ACTION) {
      inputMethod.showInputPicker();
    } else {
      typing.typeCharacter(actionName);
    }
  };

  return (
    <View
      accessible
      // TalkBack would say "button" after every letter. `role` has no value for a key.
      accessibilityRole={
        definition.type === 'character' ? 'keyboardkey' : 'button'
      }
      aria-label={label}
      accessibilityValue={
        isShiftActive
          ? { text: shiftMode === 'locked' ? 'Caps lock on' : 'On' }
          : undefined
      }
      accessibilityActions={[
        { name: 'activate' },
        ...getLongPressActions(definition, shiftMode),
      ]}
      onAccessibilityAction={event =>
        performAction(event.nativeEvent.actionName)
      }
      style={[
        styles.cell,
        isShort && styles.shortCell,
        { left: x, top: y, width, height },
      ]}
    >
      <View
        style={[
          styles.face,
          outline,
          kind === 'action' && styles.actionFace,
          { backgroundColor: colors[BACKGROUNDS[kind]] },
          isPressed && styles.pressed,
        ]}
      >
        {typeof content !== 'string' ? (
          <Icon
            icon={content}
            size={isShort ? 'md' : 'lg'}
            color={isShiftActive ? 'primary' : color}
            isFilled={isShiftActive}
          />
        ) : definition.type === 'character' ? (
          <AppText
            allowFontScaling={false}
            style={
              isShort || width < NARROW_CELL_WIDTH
                ? styles.smallCharacter
                : styles.character
            }
          >
            {content}
          </AppText>
        ) : (
          <AppText
            allowFontScaling={false}
            numberOfLines={1}
            size={definition.type === 'page' ? 'body' : 'small'}
            weight={definition.type === 'space' ? 'regular' : 'semibold'}
            color={definition.type === 'space' ? 'foregroundMuted' : color}
          >
            {content}
          </AppText>
        )}
        {definition.type === 'character' && definition.hint && (
          <AppText
            allowFontScaling={false}
            color="foregroundMuted"
            style={styles.hint}
          >
            {definition.hint}
          </AppText>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { position: 'absolute', paddingHorizontal: 2.5, paddingVertical: 4.5 },
  shortCell: { paddingVertical: 2.5 },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    pointerEvents: 'none',
  },
  actionFace: { borderRadius: radii.pill },
  pressed: { opacity: PRESSED_OPACITY },
  character: { fontSize: 22, lineHeight: 28 },
  smallCharacter: { fontSize: 19, lineHeight: 24 },
  hint: { position: 'absolute', top: 0, right: 3, fontSize: 9, lineHeight: 12 },
});
