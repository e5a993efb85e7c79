import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type TextInput } from 'react-native';
import { spacing } from '../../constants/layout';
import { MAX_BODY_LENGTH } from '../../constants/limits';
import {
  AUTOMATIC_PLACEHOLDER_NAMES,
  formatPlaceholder,
  parseSegments,
} from '../../domain/placeholders';
import type { TextRange } from '../../domain/search';
import { TextField } from '../forms/TextField';
import { getPlaceholderLabel } from '../templates/placeholderLabels';
import { Chip } from '../ui/Chip';

const SAMPLE_NAME = 'name';

interface Props {
  value: string;
  errorMessage?: string;
  onChangeText: (text: string) => void;
}

function moveOutOfPlaceholder(body: string, range: TextRange): TextRange {
  let segmentStart = 0;
  for (const { type, text } of parseSegments(body)) {
    const segmentEnd = segmentStart + text.length;
    const isInside = segmentStart < range.start && range.end < segmentEnd;
    if (type === 'placeholder' && isInside) {
      return { start: segmentEnd, end: segmentEnd };
    }
    segmentStart = segmentEnd;
  }
  return range;
}

/** The template's body, with chips that insert a placeholder at the cursor. */
export function BodyField({
  value,
  errorMessage,
  onChangeText,
}: Props): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const selection = useRef<TextRange | null>(null);
  // Set only right after an insert: a selection that is always controlled makes Android's cursor jump.
  const [forcedSelection, setForcedSelection] = useState<TextRange>();

  function insertPlaceholder(name: string, isNameSelected: boolean): void {
    // A placeholder cannot contain another, so a cursor inside one inserts after it.
    const { start, end } = moveOutOfPlaceholder(
      value,
      selection.current ?? { start: value.length, end: value.length },
    );
    const text = formatPlaceholder(name);
    const nameStart = start + text.indexOf(name);
    selection.current = isNameSelected
      ? { start: nameStart, end: nameStart + name.length }
      : { start: start + text.length, end: start + text.length };
    onChangeText(value.slice(0, start) + text + value.slice(end));
    setForcedSelection(selection.current);
    inputRef.current?.focus();
  }

  return (
    <View style={styles.container}>
      <TextField
        ref={inputRef}
        label="Message"
        placeholder="Write your reply. The keyboard asks you for each fill-in field, such as {{name}} or {{day|tomorrow}}."
        value={value}
        lengthLimit={MAX_BODY_LENGTH}
        errorMessage={errorMessage}
        multiline
        selection={forcedSelection}
        onChangeText={text => {
          setForcedSelection(undefined);
          onChangeText(text);
        }}
        onSelectionChange={event => {
          selection.current = event.nativeEvent.selection;
          setForcedSelection(undefined);
        }}
        style={styles.input}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        style={styles.chipScroller}
        contentContainerStyle={styles.chips}
      >
        <Chip
          icon={Plus}
          label="Fill-in field"
          aria-label="Insert Fill-in field"
          onPress={() => insertPlaceholder(SAMPLE_NAME, true)}
        />
        {AUTOMATIC_PLACEHOLDER_NAMES.map(name => (
          <Chip
            key={name}
            label={getPlaceholderLabel(name)}
            aria-label={`Insert ${getPlaceholderLabel(name)}`}
            onPress={() => insertPlaceholder(name, false)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  input: { minHeight: 132, maxHeight: 260 },
  chipScroller: { marginHorizontal: -spacing.md },
  chips: { gap: spacing.xs, paddingHorizontal: spacing.md },
});
