import { useEffect, useState } from 'react';
import { MAX_AI_INPUT_LENGTH } from '../../../constants/limits';
import type { FieldContent } from '../../input/FieldEditor';
import { useFieldRevision, useKeyboard } from '../../KeyboardContext';

/** In UTF-16 units. Any text that this truncates is over the AI input limit. */
const READ_LENGTH = 2 * MAX_AI_INPUT_LENGTH + 1;

/** Undefined until the first read; null if the field cannot be read. */
export function useFieldContent(): FieldContent | null | undefined {
  const keyboard = useKeyboard();
  const revision = useFieldRevision();
  const [content, setContent] = useState<FieldContent | null>();

  useEffect(() => {
    // Reads resolve in call order, so the last one is the newest.
    void keyboard.readField(READ_LENGTH).then(setContent);
  }, [keyboard, revision]);

  return content;
}
