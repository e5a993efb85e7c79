import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { SheetHost } from '../components/layout/SheetHost';
import { ConfirmSheet } from '../components/sheets/ConfirmSheet';

interface Guard {
  onUnsavedChange: (hasUnsavedChanges: boolean) => void;
  /** Runs `navigate` without the prompt, as after a save. */
  leaveScreen: (navigate: () => void) => void;
}

interface Props {
  /** For a screen whose result moves on to the next screen, which then guards it. */
  isOffWhileCovered?: boolean;
  children: (guard: Guard) => ReactNode;
}

/** Asks before Back, Cancel or a link removes a screen that has unsaved changes. */
export function DiscardGuard({
  isOffWhileCovered = false,
  children,
}: Props): ReactNode {
  const navigation = useNavigation();
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  const isLeaving = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isLeaving.current || (isOffWhileCovered && !navigation.isFocused())) {
      navigation.dispatch(action);
    } else {
      setHeldAction(action);
    }
  });

  function leaveScreen(navigate: () => void): void {
    isLeaving.current = true;
    navigate();
  }

  return (
    <SheetHost
      sheet={
        heldAction && (
          <ConfirmSheet
            title="Discard your changes?"
            message="What you entered here has not been saved."
            confirmLabel="Discard"
            cancelLabel="Keep editing"
            isDestructive
            onConfirm={() => navigation.dispatch(heldAction)}
            onCancel={() => setHeldAction(null)}
          />
        )
      }
    >
      {children({ onUnsavedChange: setHasUnsavedChanges, leaveScreen })}
    </SheetHost>
  );
}
