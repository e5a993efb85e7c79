import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ScreenLayout } from '../components/layout/ScreenLayout';
import { ScrollContent } from '../components/layout/ScrollContent';
import { Button } from '../components/ui/Button';
import { StatusView } from '../components/ui/StatusView';

/** Replaces a screen that threw while rendering. */
export function RecoveryScreen({
  resetErrorBoundary,
}: FallbackProps): ReactNode {
  return (
    <ScreenLayout>
      <ScrollContent>
        <StatusView
          icon={TriangleAlert}
          isError
          title="Something went wrong"
          message="Your saved templates are safe, and the keyboard still works."
        >
          <Button label="Start again" onPress={() => resetErrorBoundary()} />
        </StatusView>
      </ScrollContent>
    </ScreenLayout>
  );
}
