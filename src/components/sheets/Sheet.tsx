import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import {
  BackHandler,
  Keyboard,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_TARGET, radii, spacing } from '../../constants/layout';
import { useTheme } from '../../theme/ThemeContext';
import { contentColumn } from '../layout/contentColumn';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Divider';
import { useAnnouncement } from '../ui/useAnnouncement';

const HANDLE_HEIGHT = 20;
const ANIMATION = { duration: 220 };

interface Props {
  title: string;
  /** Called once the sheet has slid away. The parent then unmounts it. */
  onClose: () => void;
  /** Called once the sheet has slid in: the time to focus an input. */
  onOpen?: () => void;
  /** Adds a button to the header that closes the sheet. */
  closeLabel?: string;
  /** Stays above the scrolling content. */
  toolbar?: ReactNode;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  /** Keeps the height constant while the content changes. */
  isFullHeight?: boolean;
  children?: ReactNode;
}

/** A bottom sheet that opens on mount. Pass it as the `sheet` of a `ScreenLayout`. */
export function Sheet({
  title,
  onClose,
  onOpen,
  closeLabel,
  toolbar,
  footer,
  isFullHeight = false,
  children,
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [containerHeight, setContainerHeight] = useState<number>();
  const maxHeight =
    containerHeight &&
    containerHeight - insets.top - HANDLE_HEIGHT - spacing.sm;

  useAnnouncement(title);
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        sheetRef.current?.forceClose();
        return true;
      },
    );
    return () => subscription.remove();
  }, []);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      style={StyleSheet.absoluteFill}
      onLayout={event => setContainerHeight(event.nativeEvent.layout.height)}
    >
      <BottomSheet
        ref={sheetRef}
        onChange={index => index === 0 && onOpen?.()}
        onClose={onClose}
        animationConfigs={ANIMATION}
        enablePanDownToClose
        enableContentPanningGesture={false}
        enableOverDrag={false}
        android_keyboardInputMode="adjustResize"
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
      >
        <BottomSheetView>
          <View
            style={[
              contentColumn,
              isFullHeight ? { height: maxHeight } : { maxHeight },
              {
                paddingRight: insets.right,
                paddingBottom: insets.bottom + spacing.sm,
                paddingLeft: insets.left,
              },
            ]}
          >
            <View style={styles.header}>
              <AppText
                role="heading"
                size="heading"
                weight="semibold"
                style={styles.title}
              >
                {title}
              </AppText>
              {closeLabel !== undefined && (
                <Button
                  label={closeLabel}
                  variant="text"
                  onPress={() => sheetRef.current?.forceClose()}
                />
              )}
            </View>
            {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
            {closeLabel !== undefined && <Divider />}
            <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
              {children}
            </ScrollView>
            {footer ? (
              // It scrolls when it alone is too tall, as above the keyboard in landscape.
              <ScrollView
                keyboardShouldPersistTaps="handled"
                style={[
                  styles.footer,
                  { maxHeight: maxHeight && maxHeight - MIN_TOUCH_TARGET },
                ]}
                contentContainerStyle={styles.footerContent}
              >
                {footer}
              </ScrollView>
            ) : null}
          </View>
        </BottomSheetView>
      </BottomSheet>
    </View>
  );
}

function Backdrop({ style, ...props }: BottomSheetBackdropProps): ReactNode {
  const { colors } = useTheme();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel="Close"
      accessibilityHint="Closes the sheet"
      style={[style, { backgroundColor: colors.backdrop }]}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  const { colors, outline } = useTheme();
  return (
    <View
      style={[
        style,
        styles.background,
        outline,
        { backgroundColor: colors.cardBackground },
      ]}
    />
  );
}

function Handle(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.handle}>
      <View
        style={[styles.grip, { backgroundColor: colors.foregroundMuted }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: radii.xl, borderTopRightRadius: radii.xl },
  handle: {
    height: HANDLE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grip: { width: 36, height: 4, borderRadius: radii.pill },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  toolbar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  footer: { flexGrow: 0, flexShrink: 0 },
  footerContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
