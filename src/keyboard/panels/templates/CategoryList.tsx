import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import {
  formatCategoryPath,
  SCOPE_LABELS,
  UNCATEGORIZED_LABEL,
} from '../../../components/categories/labels';
import { useCategoryTemplates } from '../../../hooks/useCategoryTemplates';
import { useCategoryTree } from '../../../hooks/useCategoryTree';
import { PanelStatus } from '../shared/PanelStatus';
import {
  createCategoryRows,
  createSection,
  createTemplateRows,
  type CategoryLocation,
  type ListLocation,
} from './listRows';
import { TemplateList } from './TemplateList';

interface Props {
  location: CategoryLocation;
  onOpen: (location: ListLocation) => void;
}

export function CategoryList({
  location: { scope, categoryId },
  onOpen,
}: Props): ReactNode {
  const tree = useCategoryTree(scope);
  const templates = useCategoryTemplates(scope, categoryId);
  const node =
    categoryId === null ? undefined : tree.data?.nodesById.get(categoryId);
  const path = [SCOPE_LABELS[scope], ...(node?.path ?? [UNCATEGORIZED_LABEL])];
  const rows = tree.data
    ? createSection(formatCategoryPath(path), [
        ...createCategoryRows(scope, node?.children ?? []),
        ...createTemplateRows(templates.items),
      ])
    : [];
  return (
    <TemplateList
      rows={rows}
      queries={[tree, templates]}
      onEndReached={templates.loadMore}
      onOpen={onOpen}
      emptyView={<PanelStatus icon={FolderOpen} title="No templates here" />}
    />
  );
}
