import { useCallback } from 'react';
import type { Template } from '../../domain/records';
import { useInsertion } from './useInsertion';

/** `trigger` is the typed `/shortcut`; without it the Templates panel is open. */
export function useInsertTemplate(): (
  template: Template,
  trigger?: string,
) => void {
  const { startInsertion } = useInsertion();
  return useCallback(
    ({ id, title, body }, trigger) =>
      startInsertion({
        templateId: id,
        title,
        text: body,
        trigger,
        returnTo: trigger === undefined ? 'templates' : undefined,
      }),
    [startInsertion],
  );
}
