import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { CategoryRow } from '../../../components/categories/CategoryRow';
import { TemplateRow } from '../../../components/templates/TemplateRow';
import { Button } from '../../../components/ui/Button';
import { GroupedRow } from '../../../components/ui/GroupedRow';
import { ListItem } from '../../../components/ui/ListItem';
import { LoadingRows } from '../../../components/ui/LoadingRows';
import { SectionCaption } from '../../../components/ui/SectionCaption';
import { spacing } from '../../../constants/layout';
import { PanelStatus } from '../shared/PanelStatus';
import { useInsertTemplate } from '../useInsertTemplate';
import type { ListLocation, ListRow } from './listRows';

/** A panel shows at most five rows at a time. */
const INITIAL_ROW_COUNT = 8;

interface Props {
  rows: ListRow[];
  /** The queries that `rows` come from. */
  queries: { isLoading: boolean; hasFailed: boolean; retry: () => void }[];
  emptyView: ReactNode;
  onEndReached?: () => void;
  onOpen?: (location: ListLocation) => void;
}

function isCardRow(row: ListRow | undefined): boolean {
  return row !== undefined && row.type !== 'caption';
}

export function TemplateList({
  rows,
  queries,
  emptyView,
  onEndReached,
  onOpen,
}: Props): ReactNode {
  const insertTemplate = useInsertTemplate();

  function renderRow(row: ListRow): ReactNode {
    switch (row.type) {
      case 'caption':
        return <SectionCaption>{row.title}</SectionCaption>;
      case 'template':
        return (
          <TemplateRow
            template={row.template}
            match={row.match}
            previewLines={1}
            onPress={insertTemplate}
          />
        );
      case 'category':
        return (
          <CategoryRow
            name={row.name}
            templateCount={row.count}
            onPress={() => onOpen?.(row.target)}
          />
        );
      case 'allFavorites':
        return (
          <ListItem
            label="All favorites"
            icon={Star}
            hasChevron
            onPress={() => onOpen?.({ type: 'favorites' })}
          />
        );
    }
  }

  if (queries.some(query => query.hasFailed)) {
    return (
      <PanelStatus
        icon={CircleAlert}
        isError
        title="Couldn't load your templates"
      >
        <Button
          label="Try again"
          isCompact
          onPress={() => queries.forEach(query => query.retry())}
        />
      </PanelStatus>
    );
  }
  if (rows.length === 0) {
    return queries.some(query => query.isLoading) ? (
      <View style={styles.loading}>
        <LoadingRows label="Loading templates" rowCount={3} />
      </View>
    ) : (
      emptyView
    );
  }
  return (
    <FlatList
      data={rows}
      keyboardShouldPersistTaps="always"
      initialNumToRender={INITIAL_ROW_COUNT}
      onEndReached={onEndReached}
      style={styles.list}
      renderItem={({ item, index }) =>
        isCardRow(item) ? (
          <GroupedRow
            isFirst={!isCardRow(rows[index - 1])}
            isLast={!isCardRow(rows[index + 1])}
          >
            {renderRow(item)}
          </GroupedRow>
        ) : (
          <View style={index > 0 && styles.laterCaption}>
            {renderRow(item)}
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { marginTop: spacing.xs },
  loading: { flex: 1, marginTop: spacing.sm, overflow: 'hidden' },
  laterCaption: { paddingTop: spacing.sm },
});
