import Mic from 'lucide-react-native/icons/mic';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { radii } from '../../../constants/layout';
import { useTheme } from '../../../theme/ThemeContext';

/** How far the finger slides from where it landed to cancel, in dp. */
const CANCEL_DISTANCE = 72;

interface Props {
  isRecording: boolean;
  /** True while releasing the finger would cancel. */
  isCancelling: boolean;
  onChangeCancelling: (isCancelling: boolean) => void;
  onStart: () => void;
  onStop: () => void;
  onCancel: () => void;
}

/** Held by a finger. A screen reader toggles it, and has an action to cancel. */
export function RecordButton({
  isRecording,
  isCancelling,
  onChangeCancelling,
  onStart,
  onStop,
  onCancel,
}: Props): ReactNode {
  const { colors } = useTheme();
  const origin = useRef({ x: 0, y: 0 });

  function isInCancelArea({ nativeEvent }: GestureResponderEvent): boolean {
    const { x, y } = origin.current;
    const distance = Math.hypot(nativeEvent.pageX - x, nativeEvent.pageY - y);
    return distance > CANCEL_DISTANCE;
  }

  function handleGrant({ nativeEvent }: GestureResponderEvent): void {
    origin.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
    onStart();
  }

  function endTouch(shouldCancel: boolean): void {
    onChangeCancelling(false);
    if (shouldCancel) {
      onCancel();
    } else {
      onStop();
    }
  }

  const color = isCancelling ? 'error' : 'primary';
  return (
    <View
      accessible
      role="button"
      aria-label={isRecording ? 'Stop recording' : 'Record'}
      accessibilityActions={[
        { name: 'activate' },
        ...(isRecording ? [{ name: 'cancel', label: 'Cancel recording' }] : []),
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        isRecording ? endTouch(nativeEvent.actionName === 'cancel') : onStart()
      }
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrant}
      onResponderMove={event => onChangeCancelling(isInCancelArea(event))}
      onResponderRelease={event => endTouch(isInCancelArea(event))}
      onResponderTerminate={() => endTouch(true)}
      style={[
        styles.halo,
        isRecording && { backgroundColor: colors[`${color}Tint`] },
      ]}
    >
      <View style={[styles.disc, { backgroundColor: colors[color] }]}>
        <Icon icon={isCancelling ? Trash : Mic} size="xl" color="onPrimary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { padding: 14, borderRadius: radii.pill },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 84,
    height: 84,
    borderRadius: radii.pill,
    // The icon is replaced mid-gesture, and a removed touch target loses its touch.
    pointerEvents: 'none',
  },
});
