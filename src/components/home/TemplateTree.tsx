import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import type { Scope, Template } from '../../domain/records';
import type { TreeRow } from '../../domain/treeRows';
import { useTreeRows } from '../../hooks/useTreeRows';
import { CategoryRow } from '../categories/CategoryRow';
import { UNCATEGORIZED_LABEL } from '../categories/labels';
import { TemplateRow } from '../templates/TemplateRow';
import { Button } from '../ui/Button';
import { GroupedRow } from '../ui/GroupedRow';
import { StatusView } from '../ui/StatusView';
import { PagedList } from './PagedList';

const EMPTY_MESSAGES = {
  personal: 'Save a reply once and insert it from the keyboard in any app.',
  company: 'Templates that you add here reach everyone in your company.',
};

interface Props {
  scope: Scope;
  canEdit: boolean;
  floatingButton: ReactNode;
  onOpenTemplate: (template: Template) => void;
  onCreate: () => void;
  onGenerate: () => void;
}

function isGroupStart(row: TreeRow): boolean {
  return row.type === 'category' && row.depth === 0;
}

export function TemplateTree({
  scope,
  canEdit,
  floatingButton,
  onOpenTemplate,
  onCreate,
  onGenerate,
}: Props): ReactNode {
  const rows = useTreeRows(scope);

  function renderRow(row: TreeRow, nextRow?: TreeRow): ReactElement {
    const isLast = nextRow === undefined || isGroupStart(nextRow);
    return (
      <View style={isLast && styles.groupEnd}>
        <GroupedRow isFirst={isGroupStart(row)} isLast={isLast}>
          {row.type === 'category' ? (
            <CategoryRow
              name={row.category?.name ?? UNCATEGORIZED_LABEL}
              templateCount={row.count}
              depth={row.depth}
              isExpanded={row.isExpanded}
              onPress={() => rows.toggleRow(row.key)}
            />
          ) : (
            <TemplateRow
              template={row.template}
              depth={row.depth}
              onPress={onOpenTemplate}
            />
          )}
        </GroupedRow>
      </View>
    );
  }

  return (
    <PagedList
      query={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={({ item, index }) => renderRow(item, rows.items[index + 1])}
      floatingButton={floatingButton}
      emptyView={
        <StatusView
          icon={MessageSquareText}
          title="No templates yet"
          message={
            canEdit
              ? EMPTY_MESSAGES[scope]
              : 'Templates that your managers share appear here.'
          }
        >
          {canEdit && (
            <>
              <Button label="Create" onPress={onCreate} />
              <Button
                label="Generate with AI"
                icon={Sparkles}
                variant="tinted"
                onPress={onGenerate}
              />
            </>
          )}
        </StatusView>
      }
    />
  );
}

const styles = StyleSheet.create({
  groupEnd: { paddingBottom: spacing.md },
});
