import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Touchable } from '../../components/ui/Touchable';
import { spacing } from '../../constants/layout';
import { useTheme } from '../../theme/ThemeContext';
import type { Suggestions } from '../autocorrect/types';
import { useKeyboard } from '../KeyboardContext';

export function WordSuggestions({
  words: { typedWord, candidates, correction },
}: {
  words: Suggestions;
}): ReactNode {
  const { colors } = useTheme();
  const { typing } = useKeyboard();
  // Three slots even with fewer words, so that no word moves under a finger.
  const slotWords = [typedWord, candidates[0], candidates[1]];
  return slotWords.map((word, index) => {
    if (word === undefined) {
      return <View key={index} style={styles.slot} />;
    }
    const isTypedWord = index === 0;
    const isCorrection = word === correction;
    const color = isTypedWord ? 'foregroundMuted' : 'foreground';
    return (
      <Fragment key={index}>
        {!isTypedWord && (
          <View style={[styles.divider, { backgroundColor: colors.divider }]} />
        )}
        <Touchable
          aria-label={`${isTypedWord ? 'Keep' : 'Use'} ${word}`}
          onPress={() => typing.selectSuggestion(word)}
          style={styles.slot}
        >
          <AppText
            numberOfLines={1}
            ellipsizeMode="middle"
            weight={isCorrection ? 'semibold' : 'regular'}
            color={isCorrection ? 'primary' : color}
            style={styles.word}
          >
            {isTypedWord ? `“${word}”` : word}
          </AppText>
        </Touchable>
      </Fragment>
    );
  });
}

const styles = StyleSheet.create({
  slot: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.xs },
  word: { textAlign: 'center' },
  divider: { width: 1, height: 20 },
});
