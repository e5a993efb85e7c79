import FolderCog from 'lucide-react-native/icons/folder-cog';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { SearchField } from '../forms/SearchField';
import { contentColumn } from '../layout/contentColumn';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { SegmentedControl } from '../ui/SegmentedControl';
import { HOME_TAB_SEGMENTS, type HomeTab } from './homeTabs';
import { SyncStatusLine } from './SyncStatusLine';

/** The tabs and the search field share a line where both fit at this width, as in landscape. */
const MIN_FILTER_WIDTH = 280;
/** The header does not scroll, and its title is large already. */
const MAX_TITLE_SCALE = 1.2;

interface Props {
  tab: HomeTab;
  query: string;
  onChangeTab: (tab: HomeTab) => void;
  onChangeQuery: (query: string) => void;
  onGenerate: () => void;
  /** Undefined where the user cannot change categories. */
  onManageCategories?: () => void;
  onOpenSettings: () => void;
}

export function HomeHeader({
  tab,
  query,
  onChangeTab,
  onChangeQuery,
  onGenerate,
  onManageCategories,
  onOpenSettings,
}: Props): ReactNode {
  return (
    <View style={styles.header}>
      <View>
        <View style={styles.titleRow}>
          <AppText
            role="heading"
            size="display"
            weight="bold"
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
          >
            Templates
          </AppText>
          <View style={styles.actions}>
            {onManageCategories && (
              <IconButton
                icon={FolderCog}
                label="Manage categories"
                onPress={onManageCategories}
              />
            )}
            <IconButton
              icon={Sparkles}
              label="Generate a template"
              onPress={onGenerate}
            />
            <IconButton
              icon={Settings}
              label="Settings"
              onPress={onOpenSettings}
            />
          </View>
        </View>
        <SyncStatusLine />
      </View>
      <View style={styles.filters}>
        <SegmentedControl
          label="Library"
          segments={HOME_TAB_SEGMENTS}
          value={tab}
          onChange={onChangeTab}
          style={styles.filter}
        />
        <View style={styles.filter}>
          <SearchField
            label="Search title and text"
            value={query}
            onChangeText={onChangeQuery}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...contentColumn,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginEnd: -spacing.md,
    marginBottom: -spacing.xs,
  },
  actions: { flexGrow: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  filters: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  filter: { flexGrow: 1, flexBasis: MIN_FILTER_WIDTH },
});
