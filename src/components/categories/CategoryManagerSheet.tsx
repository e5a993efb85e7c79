import Folder from 'lucide-react-native/icons/folder';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState, type ReactNode } from 'react';
import type { CategoryNode } from '../../domain/categoryTree';
import type { Scope } from '../../domain/records';
import type { Result } from '../../domain/result';
import { useCategoryTree } from '../../hooks/useCategoryTree';
import { useLibraryActions } from '../../hooks/useLibraryActions';
import { Sheet } from '../sheets/Sheet';
import { Button } from '../ui/Button';
import { LoadErrorView } from '../ui/LoadErrorView';
import { Notice } from '../ui/Notice';
import { StatusView } from '../ui/StatusView';
import { AutoScroller } from './AutoScroller';
import { CategoryNameForm } from './CategoryNameForm';
import { EditableCategoryRow } from './EditableCategoryRow';
import { SCOPE_LABELS } from './labels';
import { SortableList } from './SortableList';

type NameForm =
  | { type: 'add'; parent: CategoryNode | null }
  | { type: 'rename'; category: CategoryNode };

interface Props {
  scope: Scope;
  onClose: () => void;
}

export function CategoryManagerSheet({ scope, onClose }: Props): ReactNode {
  const { data: tree, hasFailed, retry } = useCategoryTree(scope);
  const { addCategory, renameCategory, deleteCategory, reorderCategories } =
    useLibraryActions();
  const [menuCategoryId, setMenuCategoryId] = useState<string | null>(null);
  const [form, setForm] = useState<NameForm | null>(null);
  const [warning, setWarning] = useState<string | null>(null);
  const [autoScroller] = useState(() => new AutoScroller());

  // Back can close the sheet during a drag.
  useEffect(() => () => autoScroller.stopScrolling(), [autoScroller]);

  function openForm(nextForm: NameForm): void {
    setForm(nextForm);
    setMenuCategoryId(null);
    setWarning(null);
  }

  async function reportResult(
    pendingResult: Promise<Result>,
  ): Promise<boolean> {
    const result = await pendingResult;
    setWarning(result.ok ? null : result.message);
    return result.ok;
  }

  function renderSiblings(siblings: CategoryNode[]): ReactNode {
    return (
      <SortableList
        items={siblings}
        autoScroller={autoScroller}
        onReorder={categories => reportResult(reorderCategories(categories))}
        renderItem={(category, sortControls) => (
          <>
            <EditableCategoryRow
              category={category}
              sortControls={sortControls}
              isMenuOpen={menuCategoryId === category.id}
              onToggleMenu={() => {
                setMenuCategoryId(id =>
                  id === category.id ? null : category.id,
                );
                setWarning(null);
              }}
              onMenuLayout={menu => autoScroller.scrollIntoView(menu)}
              onAddChild={() => openForm({ type: 'add', parent: category })}
              onRename={() => openForm({ type: 'rename', category })}
              onDelete={() => reportResult(deleteCategory(category))}
            />
            {renderSiblings(category.children)}
          </>
        )}
      />
    );
  }

  function renderFooter(): ReactNode {
    switch (form?.type) {
      case 'add':
        return (
          <CategoryNameForm
            key={`add-${form.parent?.id}`}
            label={
              form.parent
                ? `New category in ${form.parent.name}`
                : 'New category'
            }
            submitLabel="Add"
            saveName={name =>
              addCategory({ scope, parentId: form.parent?.id ?? null, name })
            }
            onClose={() => setForm(null)}
          />
        );
      case 'rename':
        return (
          <CategoryNameForm
            key={`rename-${form.category.id}`}
            label={`Rename ${form.category.name}`}
            initialName={form.category.name}
            submitLabel="Save"
            saveName={name => renameCategory(form.category, name)}
            onClose={() => setForm(null)}
          />
        );
      default:
        return (
          <Button
            label="Add category"
            icon={Plus}
            variant="tinted"
            onPress={() => openForm({ type: 'add', parent: null })}
          />
        );
    }
  }

  return (
    <Sheet
      title={`${SCOPE_LABELS[scope]} categories`}
      closeLabel="Done"
      onClose={onClose}
      scrollViewRef={autoScroller.scrollViewRef}
      onScroll={autoScroller.handleScroll}
      footer={
        <>
          {warning !== null && <Notice message={warning} severity="warning" />}
          {renderFooter()}
        </>
      }
    >
      {tree && renderSiblings(tree.roots)}
      {hasFailed && (
        <LoadErrorView title="Couldn’t load your categories" onRetry={retry} />
      )}
      {tree?.roots.length === 0 && form === null && (
        <StatusView
          icon={Folder}
          title="No categories yet"
          message="Categories group your templates, up to three levels deep."
        />
      )}
    </Sheet>
  );
}
