import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import type { Template } from '../../domain/records';
import { useTemplateSearch } from '../../hooks/useTemplateSearch';
import { SCOPE_LABELS } from '../categories/labels';
import { TemplateRow } from '../templates/TemplateRow';
import { Button } from '../ui/Button';
import { GroupedRow } from '../ui/GroupedRow';
import { StatusView } from '../ui/StatusView';
import type { HomeTab } from './homeTabs';
import { PagedList } from './PagedList';

interface Props {
  query: string;
  tab: HomeTab;
  onChangeTab: (tab: HomeTab) => void;
  onOpenTemplate: (template: Template) => void;
}

export function SearchResultList({
  query,
  tab,
  onChangeTab,
  onOpenTemplate,
}: Props): ReactNode {
  const results = useTemplateSearch(query, tab);
  const otherScope = tab === 'company' ? 'personal' : 'company';
  return (
    <PagedList
      query={results}
      keyExtractor={result => result.template.id}
      renderItem={({ item, index }) => (
        <GroupedRow
          isFirst={index === 0}
          isLast={index === results.items.length - 1}
        >
          <TemplateRow
            template={item.template}
            match={item}
            onPress={onOpenTemplate}
          />
        </GroupedRow>
      )}
      emptyView={
        <StatusView
          icon={SearchX}
          title="No matches"
          message="Try fewer words or another tab."
        >
          <Button
            label={`Search ${SCOPE_LABELS[otherScope]}`}
            variant="tinted"
            onPress={() => onChangeTab(otherScope)}
          />
        </StatusView>
      }
    />
  );
}
