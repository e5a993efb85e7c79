import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Button } from './Button';
import { StatusView } from './StatusView';

interface Props {
  title: string;
  onRetry: () => void;
}

/** Replaces content whose cache query failed. */
export function LoadErrorView({ title, onRetry }: Props): ReactNode {
  return (
    <StatusView
      icon={CircleAlert}
      title={title}
      isError
      message="If this keeps happening, free some storage and restart the app."
    >
      <Button label="Try again" onPress={onRetry} />
    </StatusView>
  );
}
