import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import type { Template } from '../../domain/records';
import { useFavoriteTemplates } from '../../hooks/useFavoriteTemplates';
import { TemplateRow } from '../templates/TemplateRow';
import { GroupedRow } from '../ui/GroupedRow';
import { StatusView } from '../ui/StatusView';
import { PagedList } from './PagedList';

interface Props {
  floatingButton: ReactNode;
  onOpenTemplate: (template: Template) => void;
}

export function FavoriteList({
  floatingButton,
  onOpenTemplate,
}: Props): ReactNode {
  const favorites = useFavoriteTemplates();
  return (
    <PagedList
      query={favorites}
      keyExtractor={template => template.id}
      renderItem={({ item, index }) => (
        <GroupedRow
          isFirst={index === 0}
          isLast={index === favorites.items.length - 1}
        >
          <TemplateRow template={item} onPress={onOpenTemplate} />
        </GroupedRow>
      )}
      floatingButton={floatingButton}
      emptyView={
        <StatusView
          icon={Star}
          title="No favorites yet"
          message="Tap the star on a template to have it first in the keyboard."
        />
      }
    />
  );
}
