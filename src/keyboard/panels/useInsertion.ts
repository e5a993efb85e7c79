import { useMemo } from 'react';
import {
  fillPlaceholders,
  getAutomaticValues,
  listPlaceholders,
  type PlaceholderValues,
} from '../../domain/placeholders';
import { useLibraryActions } from '../../hooks/useLibraryActions';
import { useSession } from '../../hooks/useSession';
import type { FillInRequest } from '../input/panel';
import { useKeyboard } from '../KeyboardContext';

interface Insertion {
  /** Inserts `request.text`, or opens the fill-in step if it asks for values. */
  startInsertion: (request: FillInRequest) => void;
  /** Inserts nothing while `values` lacks a required one. */
  finishInsertion: (
    request: FillInRequest,
    values: PlaceholderValues,
  ) => Promise<void>;
}

/** The path of every template, draft and translation into the other app's field. */
export function useInsertion(): Insertion {
  const keyboard = useKeyboard();
  const { account } = useSession();
  const { recordTemplateUse } = useLibraryActions();

  return useMemo(() => {
    async function finishInsertion(
      { text, trigger, templateId, returnTo }: FillInRequest,
      values: PlaceholderValues,
    ): Promise<void> {
      const { sessionId, isPrivate, memory } = keyboard.state.get();
      const filledText = fillPlaceholders(text, values);
      const isInserted =
        filledText !== null &&
        (await keyboard.insertText(filledText, { sessionId, trigger }));
      if (!isInserted) {
        return;
      }
      memory.clearPanel('fillIn');
      if (returnTo !== undefined) {
        memory.clearPanel(returnTo);
      }
      if (templateId !== undefined && !isPrivate) {
        await recordTemplateUse(templateId);
      }
    }

    function startInsertion(request: FillInRequest): void {
      const values = getAutomaticValues(account, new Date());
      if (listPlaceholders(request.text, values).length > 0) {
        keyboard.openPanel({ name: 'fillIn', request });
      } else {
        void finishInsertion(request, values);
      }
    }

    return { startInsertion, finishInsertion };
  }, [keyboard, account, recordTemplateUse]);
}
