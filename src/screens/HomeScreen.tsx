import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { CategoryManagerSheet } from '../components/categories/CategoryManagerSheet';
import { FavoriteList } from '../components/home/FavoriteList';
import { HomeHeader } from '../components/home/HomeHeader';
import type { HomeTab } from '../components/home/homeTabs';
import { SearchResultList } from '../components/home/SearchResultList';
import { TemplateTree } from '../components/home/TemplateTree';
import { ScreenLayout } from '../components/layout/ScreenLayout';
import { Button } from '../components/ui/Button';
import { canEditScope, type Scope, type Template } from '../domain/records';
import { useSession } from '../hooks/useSession';

interface Props {
  tab: HomeTab;
  onChangeTab: (tab: HomeTab) => void;
  onOpenTemplate: (template: Template) => void;
  onCreateTemplate: (scope: Scope) => void;
  onGenerateTemplate: (scope: Scope) => void;
  onOpenSettings: () => void;
}

export function HomeScreen({
  tab,
  onChangeTab,
  onOpenTemplate,
  onCreateTemplate,
  onGenerateTemplate,
  onOpenSettings,
}: Props): ReactNode {
  const { account } = useSession();
  const [query, setQuery] = useState('');
  const [isManagingCategories, setIsManagingCategories] = useState(false);
  const scope = tab === 'favorites' ? 'personal' : tab;
  const canEdit = canEditScope(account, scope);

  const createTemplate = (): void => onCreateTemplate(scope);
  const generateTemplate = (): void =>
    onGenerateTemplate(canEdit ? scope : 'personal');
  const floatingButton = canEdit && (
    <Button label="New template" icon={Plus} onPress={createTemplate} />
  );

  function renderList(): ReactNode {
    if (query.trim() !== '') {
      return (
        <SearchResultList
          key={tab}
          query={query}
          tab={tab}
          onChangeTab={onChangeTab}
          onOpenTemplate={onOpenTemplate}
        />
      );
    }
    return tab === 'favorites' ? (
      <FavoriteList
        floatingButton={floatingButton}
        onOpenTemplate={onOpenTemplate}
      />
    ) : (
      <TemplateTree
        key={tab}
        scope={tab}
        canEdit={canEdit}
        floatingButton={floatingButton}
        onOpenTemplate={onOpenTemplate}
        onCreate={createTemplate}
        onGenerate={generateTemplate}
      />
    );
  }

  return (
    <ScreenLayout
      header={
        <HomeHeader
          tab={tab}
          query={query}
          onChangeTab={onChangeTab}
          onChangeQuery={setQuery}
          onGenerate={generateTemplate}
          onManageCategories={
            canEdit && tab !== 'favorites'
              ? () => setIsManagingCategories(true)
              : undefined
          }
          onOpenSettings={onOpenSettings}
        />
      }
      sheet={
        isManagingCategories && (
          <CategoryManagerSheet
            scope={scope}
            onClose={() => setIsManagingCategories(false)}
          />
        )
      }
    >
      {renderList()}
    </ScreenLayout>
  );
}
