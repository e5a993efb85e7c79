import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/layout';
import { useTheme } from '../../theme/ThemeContext';
import { TemplateText } from '../templates/TemplateText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface Props {
  /** Distinct texts. */
  drafts: string[];
  selectedDraft: string;
  onSelect: (draft: string) => void;
}

export function DraftList({
  drafts,
  selectedDraft,
  onSelect,
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label="Drafts" style={styles.list}>
      {drafts.map(draft => {
        const isSelected = draft === selectedDraft;
        return (
          <Touchable
            key={draft}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(draft)}
            style={[
              styles.draft,
              {
                backgroundColor: colors.cardBackground,
                borderColor: isSelected ? colors.primary : colors.divider,
              },
            ]}
          >
            <TemplateText text={draft} style={styles.text} />
            <Icon
              icon={isSelected ? CircleCheck : Circle}
              size="lg"
              color={isSelected ? 'primary' : 'foregroundMuted'}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  draft: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1.5,
    borderRadius: radii.md,
  },
  text: { flex: 1 },
});
