import {
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePlatform } from '../platform/PlatformContext';
import { useTheme } from '../theme/ThemeContext';
import { EmojiPicker } from './emoji/EmojiPicker';
import { EmojiSearch } from './emoji/EmojiSearch';
import { FeatureBoundary } from './FeatureBoundary';
import { PanelLayoutContext, useKeyboardState } from './KeyboardContext';
import {
  BOTTOM_PADDING,
  getKeyboardMetrics,
  getSectionHeights,
  MAX_CONTENT_WIDTH,
  STATUS_LINE_HEIGHT,
  TOP_BORDER_HEIGHT,
} from './keyboardMetrics';
import { KeyArea } from './keys/KeyArea';
import { useButtonRollover } from './keys/useButtonRollover';
import { PanelHost } from './panels/PanelHost';
import { StatusLine, useStatus } from './toolbar/StatusLine';
import { TopBar } from './toolbar/TopBar';

/** Stacks the status line, the top bar, the open panel and the keys, and sizes the window to fit. */
export function KeyboardView(): ReactNode {
  const { inputMethod } = usePlatform();
  const { colors } = useTheme();
  const window = useWindowDimensions();
  const [layoutWidth, setLayoutWidth] = useState(0);
  const state = useKeyboardState(currentState => currentState);
  const status = useStatus();
  const keysRef = useRef<View>(null);
  const rolloverProps = useButtonRollover(keysRef);
  const { sessionId, panel, focusedInput, isEmojiPickerOpen, emojiQuery } =
    state;

  const width = layoutWidth || window.width;
  const metrics = getKeyboardMetrics(width, window);
  const heights = getSectionHeights(metrics, state);
  const height =
    TOP_BORDER_HEIGHT +
    (status ? STATUS_LINE_HEIGHT : 0) +
    heights.bar +
    heights.panel +
    heights.keys +
    BOTTOM_PADDING;
  const backgroundColor = colors.keyboardBackground;
  useLayoutEffect(() => {
    inputMethod.setKeyboardFrame(height, backgroundColor);
  }, [inputMethod, height, backgroundColor]);

  const isCompact = focusedInput !== null;
  const panelLayout = useMemo(
    () => ({ height: heights.panel, isCompact }),
    [heights.panel, isCompact],
  );

  return (
    <View
      {...rolloverProps}
      onLayout={event => setLayoutWidth(event.nativeEvent.layout.width)}
      style={[styles.root, { backgroundColor, borderColor: colors.divider }]}
    >
      {status && <StatusLine {...status} />}
      {heights.bar > 0 && (
        <View style={[styles.section, { height: heights.bar }]}>
          <FeatureBoundary key={emojiQuery ? 'emoji' : 'bar'}>
            {emojiQuery ? (
              <EmojiSearch query={emojiQuery} />
            ) : (
              <TopBar width={width} />
            )}
          </FeatureBoundary>
        </View>
      )}
      {panel && (
        <View
          key={sessionId}
          style={[
            styles.section,
            { height: heights.panel },
            emojiQuery && styles.hidden,
          ]}
        >
          <PanelLayoutContext value={panelLayout}>
            <FeatureBoundary>
              <PanelHost panel={panel} />
            </FeatureBoundary>
          </PanelLayoutContext>
        </View>
      )}
      {isEmojiPickerOpen && (
        <View style={[styles.section, { height: heights.keys }]}>
          <FeatureBoundary>
            <EmojiPicker width={metrics.keysWidth} />
          </FeatureBoundary>
        </View>
      )}
      {heights.keys > 0 && !isEmojiPickerOpen && (
        <KeyArea
          width={metrics.keysWidth}
          height={heights.keys}
          keysRef={keysRef}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: {
    flex: 1,
    // The window resizes a frame later, and the keys must not move meanwhile.
    justifyContent: 'flex-end',
    paddingBottom: BOTTOM_PADDING,
    borderTopWidth: TOP_BORDER_HEIGHT,
  },
  section: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    overflow: 'hidden',
  },
  hidden: { display: 'none' },
});
