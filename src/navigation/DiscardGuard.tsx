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
  /** For use after a save or a deletion. */
  navigateWithoutPrompt: (navigate: () => void) => void;
}

interface Props {
  /** For a screen whose result moves on to the next screen, which then guards it. */
  isDisabledWhenBlurred?: boolean;
  children: (guard: Guard) => ReactNode;
}

/** Asks before Back, Cancel or a link removes a screen that has unsaved changes. */
export function DiscardGuard({
  isDisabledWhenBlurred = false,
  children,
}: Props): ReactNode {
  const navigation = useNavigation();
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null,
  );
  const isPromptSkipped = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (
      isPromptSkipped.current ||
      (isDisabledWhenBlurred && !navigation.isFocused())
    ) {
      navigation.dispatch(action);
    } else {
      setPendingAction(action);
    }
  });

  function navigateWithoutPrompt(navigate: () => void): void {
    isPromptSkipped.current = true;
    navigate();
  }

  return (
    <SheetHost
      sheet={
        pendingAction && (
          <ConfirmSheet
            title="Discard your changes?"
            message="What you entered here has not been saved."
            confirmLabel="Discard"
            cancelLabel="Keep editing"
            isDestructive
            onConfirm={() => navigation.dispatch(pendingAction)}
            onCancel={() => setPendingAction(null)}
          />
        )
      }
    >
      {children({
        onUnsavedChange: setHasUnsavedChanges,
        navigateWithoutPrompt,
      })}
    </SheetHost>
  );
}
