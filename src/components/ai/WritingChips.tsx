import Globe from 'lucide-react-native/icons/globe';
import Smile from 'lucide-react-native/icons/smile';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import {
  EMOJI_RANGE_OPTIONS,
  getOptionLabel,
  TONE_OPTIONS,
  type EmojiRange,
  type Tone,
} from '../../constants/options';
import { Chip } from '../ui/Chip';
import { SHORT_LANGUAGE_OPTIONS } from './messageLanguage';
import { TONE_ICONS } from './toneIcons';

export type WritingOptionName = 'tone' | 'language' | 'emojiRange';

interface Props {
  tone: Tone;
  language: string;
  /** Without it there is no emoji chip. */
  emojiRange?: EmojiRange;
  onOpenPicker: (name: WritingOptionName) => void;
  isDisabled?: boolean;
}

export function WritingChips({
  tone,
  language,
  emojiRange,
  onOpenPicker,
  isDisabled,
}: Props): ReactNode {
  const chips = [
    {
      name: 'tone',
      title: 'Tone',
      icon: TONE_ICONS[tone],
      label: getOptionLabel(TONE_OPTIONS, tone),
    },
    {
      name: 'language',
      title: 'Language',
      icon: Globe,
      label: getOptionLabel(SHORT_LANGUAGE_OPTIONS, language),
    },
    {
      name: 'emojiRange',
      title: 'Emoji range',
      icon: Smile,
      label: emojiRange && getOptionLabel(EMOJI_RANGE_OPTIONS, emojiRange),
    },
  ] as const;
  return (
    <View style={styles.row}>
      {chips.map(
        ({ name, title, icon, label }) =>
          label && (
            <Chip
              key={name}
              label={label}
              aria-label={`${title}: ${label}`}
              icon={icon}
              hasChevron
              isDisabled={isDisabled}
              onPress={() => onOpenPicker(name)}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
});
