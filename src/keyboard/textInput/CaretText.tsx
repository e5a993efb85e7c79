import { useEffect, useRef, useState, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  Text,
  View,
  type LayoutRectangle,
} from 'react-native';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { AppText } from '../../components/ui/AppText';
import { useTheme } from '../../theme/ThemeContext';
import { textSizes } from '../../theme/typography';
import type { TextBuffer } from '../input/TextBuffer';
import { useContainerState } from '../useContainerState';

const WORD_WITH_SPACES = /\S+\s*|\s+/g;
/** How much text stays visible before a caret that is scrolled to, in dp. */
const CARET_MARGIN = 2 * textSizes.body.lineHeight;

interface Span {
  text: string;
  startIndex: number;
}

/**
 * Text reports a tap per span, not per character. One span per grapheme would
 * be slow for a long message, so only the word at the cursor is split that far:
 * a tap moves the caret to a word, and a second tap moves it within the word.
 */
function splitSpans(text: string, cursorIndex: number): Span[] {
  const spans: Span[] = [];
  let startIndex = 0;
  for (const word of text.match(WORD_WITH_SPACES) ?? []) {
    const hasCursor =
      cursorIndex >= startIndex && cursorIndex <= startIndex + word.length;
    for (const spanText of hasCursor ? splitGraphemes(word) : [word]) {
      spans.push({ text: spanText, startIndex });
      startIndex += spanText.length;
    }
  }
  return spans;
}

interface Props {
  buffer: TextBuffer;
  placeholder: string;
  isMultiline: boolean;
  isFocused: boolean;
  onMoveCursor: (cursorIndex: number) => void;
}

/** A buffer's text with a drawn caret, which it keeps in view. */
export function CaretText({
  buffer,
  placeholder,
  isMultiline,
  isFocused,
  onMoveCursor,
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
  const renderSpan = ({ text: spanText, startIndex }: Span): ReactNode => (
    <Text
      key={startIndex}
      onPress={() => onMoveCursor(startIndex + spanText.trimEnd().length)}
    >
      {spanText}
    </Text>
  );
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
