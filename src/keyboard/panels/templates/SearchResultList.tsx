import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTemplateSearch } from '../../../hooks/useTemplateSearch';
import { PanelStatus } from '../shared/PanelStatus';
import { TemplateList } from './TemplateList';

interface Props {
  query: string;
}

export function SearchResultList({ query }: Props): ReactNode {
  const results = useTemplateSearch(query, 'all');
  return (
    <TemplateList
      rows={results.items.map(match => ({
        type: 'template',
        key: match.template.id,
        template: match.template,
        match,
      }))}
      queries={[results]}
      onEndReached={results.loadMore}
      emptyView={
        <PanelStatus
          icon={SearchX}
          title="No matches"
          message="Try fewer or other words."
        />
      }
    />
  );
}
