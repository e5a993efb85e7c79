import { usePanelLayout } from '../../KeyboardContext';

const MIN_COLUMN_HEIGHT = 240;
const MIN_COMPACT_COLUMN_HEIGHT = 110;

/** True in landscape, where a panel's parts fit side by side but not stacked. */
export function useIsPanelShort(): boolean {
  const { height, isCompact } = usePanelLayout();
  return height < (isCompact ? MIN_COMPACT_COLUMN_HEIGHT : MIN_COLUMN_HEIGHT);
}
