import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { Button } from '../../../components/ui/Button';
import { OFFLINE_MESSAGE } from '../../../store/session/errorMessages';
import { useKeyboard } from '../../KeyboardContext';
import { PanelStatus } from './PanelStatus';

interface Props {
  hasInput: boolean;
}

export function OfflineStatus({ hasInput }: Props): ReactNode {
  const keyboard = useKeyboard();
  const prefix = hasInput ? 'Your text is kept. ' : '';
  return (
    <PanelStatus
      icon={WifiOff}
      title={OFFLINE_MESSAGE}
      message={`${prefix}Templates still work offline.`}
    >
      <Button
        label="Open templates"
        variant="tinted"
        isCompact
        onPress={() => keyboard.openPanel({ name: 'templates' })}
      />
    </PanelStatus>
  );
}
