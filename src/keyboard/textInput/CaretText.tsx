import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  Text,
  View,
  type LayoutRectangle,
} from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { useTheme } from '../../theme/ThemeContext';
import { textSizes } from '../../theme/typography';
import type { TextBuffer } from '../input/TextBuffer';
import { useContainerState } from '../useContainerState';
import { splitSpans, type Span } from './splitSpans';

/** How much text stays visible before a caret that is scrolled to, in dp. */
const CARET_MARGIN = 2 * textSizes.body.lineHeight;

interface SpanProps {
  text: string;
  /**
   * Where a tap puts the cursor. After the caret it counts from the end of the
   * text, so that a typed key leaves the other spans unchanged.
   */
  offset: number;
  isFromEnd: boolean;
  buffer: TextBuffer;
  onPress?: () => void;
}

const TextSpan = memo(function TextSpan({
  text,
  offset,
  isFromEnd,
  buffer,
  onPress,
}: SpanProps) {
  const moveCursor = (): void => {
    const { length } = buffer.state.get().text;
    buffer.setCursorIndex(isFromEnd ? length - offset : offset);
    onPress?.();
  };
  return <Text onPress={moveCursor}>{text}</Text>;
});

interface Props {
  buffer: TextBuffer;
  placeholder: string;
  isMultiline: boolean;
  isFocused: boolean;
  /** Called after a tap moved the cursor. Keep its identity stable. */
  onPress?: () => void;
}

/** A buffer's text with a drawn caret, which it keeps in view. */
export function CaretText({
  buffer,
  placeholder,
  isMultiline,
  isFocused,
  onPress,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { text, cursorIndex } = useContainerState(buffer.state, state => state);
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  const [viewportLength, setViewportLength] = useState(0);
  const [caretOffset, setCaretOffset] = useState(0);
  const getLength = ({ width, height }: LayoutRectangle): number =>
    isMultiline ? height : width;

  useEffect(() => {
    const margin = Math.min(CARET_MARGIN, viewportLength);
    const offset = Math.max(
      Math.min(scrollOffsetRef.current, caretOffset - margin),
      caretOffset - viewportLength,
      0,
    );
    if (isFocused && offset !== scrollOffsetRef.current) {
      scrollViewRef.current?.scrollTo({
        [isMultiline ? 'y' : 'x']: offset,
        animated: false,
      });
    }
  }, [caretOffset, viewportLength, isFocused, isMultiline]);

  const spans = splitSpans(text, cursorIndex);
  const renderSpan = (span: Span): ReactNode => {
    const isFromEnd = span.startIndex >= cursorIndex;
    const endIndex =
      span.startIndex + (span.text.trimEnd() || span.text).length;
    const offset = isFromEnd ? text.length - endIndex : endIndex;
    return (
      <TextSpan
        key={offset}
        text={span.text}
        offset={offset}
        isFromEnd={isFromEnd}
        buffer={buffer}
        onPress={onPress}
      />
    );
  };
  const caret = isFocused && (
    <View style={[styles.caret, { backgroundColor: colors.primary }]} />
  );
  // The rest of the word decides on which line the caret is.
  const wordEnd = isMultiline ? /^\S*/.exec(text.slice(cursorIndex))?.[0] : '';

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal={!isMultiline}
      nestedScrollEnabled
      tabIndex={0}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent: { contentOffset } }) => {
        scrollOffsetRef.current = contentOffset[isMultiline ? 'y' : 'x'];
      }}
      onLayout={event => setViewportLength(getLength(event.nativeEvent.layout))}
      contentContainerStyle={!isMultiline && styles.singleLineContent}
    >
      <AppText>
        {spans.filter(span => span.startIndex < cursorIndex).map(renderSpan)}
        {caret}
        {spans.filter(span => span.startIndex >= cursorIndex).map(renderSpan)}
        {text === '' && (
          <AppText color="foregroundMuted">{placeholder}</AppText>
        )}
      </AppText>
      {isFocused && (
        // The size of the text up to the caret gives the caret's position.
        <View
          aria-hidden
          style={[styles.measurement, isMultiline && styles.fullWidth]}
          onLayout={event =>
            setCaretOffset(getLength(event.nativeEvent.layout))
          }
        >
          <AppText>
            {text.slice(0, cursorIndex)}
            {wordEnd}
            {caret}
          </AppText>
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  singleLineContent: { alignItems: 'center' },
  // An inline view stands on the baseline; the transform stretches it over the line.
  caret: {
    width: 2,
    height: 10,
    transform: [{ scaleY: 2 }],
  },
  measurement: {
    position: 'absolute',
    top: 0,
    left: 0,
    opacity: 0,
    pointerEvents: 'none',
  },
  fullWidth: { right: 0 },
});
