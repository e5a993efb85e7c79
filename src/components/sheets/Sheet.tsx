import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactNode, type Ref } from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_TARGET, spacing } from '../../constants/layout';
import { contentColumn } from '../layout/contentColumn';
import { useBackHandler } from '../layout/useBackHandler';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Divider';
import { useAnnouncement } from '../ui/useAnnouncement';
import { Backdrop, Background, Handle, HANDLE_HEIGHT } from './sheetParts';

/** Above 0: after a resize, the library does not move a sheet to position 0. */
const TOP_GAP = spacing.sm;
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
  scrollViewRef?: Ref<ScrollView>;
  onScroll?: ScrollViewProps['onScroll'];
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
  scrollViewRef,
  onScroll,
  children,
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [containerHeight, setContainerHeight] = useState<number>();
  const maxHeight =
    containerHeight && containerHeight - insets.top - TOP_GAP - HANDLE_HEIGHT;
  const closeSheet = (): void => sheetRef.current?.forceClose();

  useAnnouncement(title);
  useEffect(() => Keyboard.dismiss(), []);
  useBackHandler(closeSheet);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      style={StyleSheet.absoluteFill}
      onLayout={event => setContainerHeight(event.nativeEvent.layout.height)}
    >
      {/* Resizes in the same commit as the content, so that the library sees one change. */}
      <View style={{ height: containerHeight ?? '100%' }}>
        <BottomSheet
          ref={sheetRef}
          onChange={index => index === 0 && onOpen?.()}
          onClose={onClose}
          topInset={insets.top}
          animationConfigs={ANIMATION}
          enablePanDownToClose
          enableContentPanningGesture={false}
          enableOverDrag={false}
          overDragResistanceFactor={0}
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
                    onPress={closeSheet}
                  />
                )}
              </View>
              {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
              {closeLabel !== undefined && <Divider />}
              <ScrollView
                ref={scrollViewRef}
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                scrollEventThrottle={1}
                onScroll={onScroll}
              >
                {children}
              </ScrollView>
              {footer && closeLabel !== undefined ? (
                <View style={styles.footerDivider}>
                  <Divider />
                </View>
              ) : null}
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
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
  },
  title: { flex: 1, paddingVertical: spacing.sm, paddingEnd: spacing.md },
  toolbar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  // Overlaps the last row's own divider.
  footerDivider: { marginTop: -StyleSheet.hairlineWidth },
  footer: { flexGrow: 0, flexShrink: 0 },
  footerContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
