import LayoutList from 'lucide-react-native/icons/layout-list';
import type { ReactNode } from 'react';
import { Button } from '../../../components/ui/Button';
import { useCategoryTree } from '../../../hooks/useCategoryTree';
import { useFavoriteTemplates } from '../../../hooks/useFavoriteTemplates';
import { useRecentTemplates } from '../../../hooks/useRecentTemplates';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { usePlatform } from '../../../platform/PlatformContext';
import { PanelStatus } from '../shared/PanelStatus';
import { createOverviewRows, type ListLocation } from './listRows';
import { TemplateList } from './TemplateList';

interface Props {
  onOpen: (location: ListLocation) => void;
}

export function OverviewList({ onOpen }: Props): ReactNode {
  const { appLinks } = usePlatform();
  const { isFirstSync } = useSyncStatus();
  const favorites = useFavoriteTemplates();
  const recents = useRecentTemplates();
  const personal = useCategoryTree('personal');
  const company = useCategoryTree('company');
  // Showing a section before those above it would move rows under the finger.
  const rows =
    !favorites.isLoading && recents.data && personal.data && company.data
      ? createOverviewRows({
          favorites: favorites.items,
          recents: recents.data,
          trees: { personal: personal.data, company: company.data },
        })
      : [];
  return (
    <TemplateList
      rows={rows}
      queries={[favorites, recents, personal, company]}
      onOpen={onOpen}
      emptyView={
        <PanelStatus
          icon={LayoutList}
          title="No templates yet"
          message={
            isFirstSync
              ? 'They appear here after the first sync.'
              : 'Create one in the app, then insert it here.'
          }
        >
          <Button
            label="Open Replydeck"
            isCompact
            onPress={() => appLinks.openUrl('replydeck://home')}
          />
        </PanelStatus>
      }
    />
  );
}
