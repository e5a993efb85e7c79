import { Fragment, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { TextRange } from '../../domain/search';
import { useTheme } from '../../theme/ThemeContext';
import { fontFamilies } from '../../theme/typography';

interface Props {
  text: string;
  /** Sorted and disjoint. */
  ranges: readonly TextRange[];
  /** The index of `text` in the string that `ranges` refer to. */
  offset?: number;
}

/** Spans for a parent `Text`. */
export function HighlightedText({
  text,
  ranges,
  offset = 0,
}: Props): ReactNode {
  const { colors } = useTheme();
  const localRanges = ranges
    .map(({ start, end }) => ({
      start: Math.max(start - offset, 0),
      end: Math.min(end - offset, text.length),
    }))
    .filter(({ start, end }) => start < end);
  return (
    <>
      {localRanges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(localRanges[index - 1]?.end ?? 0, start)}
          <Text style={[styles.match, { color: colors.primary }]}>
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(localRanges.at(-1)?.end ?? 0)}
    </>
  );
}

const styles = StyleSheet.create({
  match: { fontFamily: fontFamilies.semibold },
});
