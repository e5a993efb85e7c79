import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/ui/Chip';
import { Icon } from '../../../components/ui/Icon';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { spacing } from '../../../constants/layout';

const SOURCES = [
  { value: 'field', label: 'Field text' },
  { value: 'pasted', label: 'Pasted text' },
] as const;

export type TranslationSource = (typeof SOURCES)[number]['value'];

interface Props {
  source: TranslationSource;
  languageLabel: string;
  onChangeSource: (source: TranslationSource) => void;
  onOpenLanguages: () => void;
}

export function TranslateHeader({
  source,
  languageLabel,
  onChangeSource,
  onOpenLanguages,
}: Props): ReactNode {
  return (
    <View style={styles.header}>
      <SegmentedControl
        label="Text to translate"
        segments={SOURCES}
        value={source}
        onChange={onChangeSource}
        trackColor="modifierKeyBackground"
        style={styles.sources}
      />
      <Icon icon={ArrowRight} size="sm" />
      <View style={styles.language}>
        <Chip
          label={languageLabel}
          aria-label={`Language: ${languageLabel}`}
          hasChevron
          onPress={onOpenLanguages}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  sources: { flex: 1 },
  language: { maxWidth: '34%' },
});
