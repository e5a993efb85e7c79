import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Folder from 'lucide-react-native/icons/folder';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { formatCount } from '../../utils/formatCount';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface Props {
  name: string;
  templateCount: number;
  onPress: () => void;
  /** Tree depth, from 0. */
  depth?: number;
  /** Undefined for a row that opens another list instead of expanding. */
  isExpanded?: boolean;
  icon?: LucideIcon;
}

export const CategoryRow = memo(function CategoryRow({
  name,
  templateCount,
  onPress,
  depth = 0,
  isExpanded,
  icon = isExpanded ? FolderOpen : Folder,
}: Props) {
  return (
    <Touchable
      aria-label={`${name}, ${formatCount(templateCount, 'template')}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[styles.row, { paddingStart: spacing.md + depth * spacing.lg }]}
    >
      <Icon icon={icon} color={isExpanded ? 'primary' : 'foregroundMuted'} />
      <View style={styles.name}>
        <AppText weight="semibold" numberOfLines={2}>
          {name}
        </AppText>
      </View>
      <AppText size="small" color="foregroundMuted">
        {templateCount}
      </AppText>
      <Icon icon={isExpanded ? ChevronDown : ChevronRight} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingEnd: spacing.lg,
    paddingVertical: spacing.xs,
  },
  name: { flex: 1, alignItems: 'flex-start' },
});
