import type { ReactNode } from 'react';
import { useKeyboard } from '../../KeyboardContext';
import {
  useBufferText,
  usePanelBuffer,
  usePasteTarget,
  useRetainedState,
} from '../../panelState';
import { PanelFrame } from '../shared/PanelFrame';
import { PanelHeader } from '../shared/PanelHeader';
import { SearchInput } from '../shared/SearchInput';
import { CategoryList } from './CategoryList';
import { FavoriteList } from './FavoriteList';
import type { ListLocation } from './listRows';
import { OverviewList } from './OverviewList';
import { SearchResultList } from './SearchResultList';

export function TemplatesPanel(): ReactNode {
  const keyboard = useKeyboard();
  const queryBuffer = usePanelBuffer('templates.query');
  const query = useBufferText(queryBuffer).trim();
  usePasteTarget(queryBuffer);
  const [history, setHistory] = useRetainedState<ListLocation[]>(
    'templates.history',
    [],
  );
  const location = history.at(-1);

  function openLocation(target: ListLocation): void {
    keyboard.blurInput();
    setHistory([...history, target]);
  }

  function renderList(): ReactNode {
    if (query !== '') {
      return <SearchResultList query={query} />;
    }
    switch (location?.type) {
      case undefined:
        return <OverviewList onOpen={openLocation} />;
      case 'favorites':
        return <FavoriteList />;
      case 'category':
        return (
          <CategoryList
            key={history.length}
            location={location}
            onOpen={openLocation}
          />
        );
    }
  }

  const canGoBack = location !== undefined && query === '';
  return (
    <PanelFrame
      header={
        <PanelHeader
          onBack={
            canGoBack ? () => setHistory(history.slice(0, -1)) : undefined
          }
        >
          <SearchInput buffer={queryBuffer} label="Search templates" />
        </PanelHeader>
      }
    >
      {renderList()}
    </PanelFrame>
  );
}
