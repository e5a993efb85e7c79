import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useFavoriteTemplates } from '../../../hooks/useFavoriteTemplates';
import { PanelStatus } from '../shared/PanelStatus';
import { createSection, createTemplateRows } from './listRows';
import { TemplateList } from './TemplateList';

export function FavoriteList(): ReactNode {
  const favorites = useFavoriteTemplates();
  return (
    <TemplateList
      rows={createSection('Favorites', createTemplateRows(favorites.items))}
      queries={[favorites]}
      onEndReached={favorites.loadMore}
      emptyView={<PanelStatus icon={Star} title="No favorites yet" />}
    />
  );
}
