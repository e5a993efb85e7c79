import { useEffect, useRef, type ReactNode } from 'react';
import type { FakeInputMethod } from '../fakes/FakeInputMethod';
import type { FieldDescription } from '../fakes/sampleFields';

interface Props {
  inputMethod: FakeInputMethod;
  field: FieldDescription;
  label: string;
  placeholder?: string;
  isPassword?: boolean;
}

/** A field of the other app. While it has the input session, it mirrors the fake's text. */
export function HostField({
  inputMethod,
  field,
  label,
  placeholder,
  isPassword,
}: Props): ReactNode {
  const elementRef = useRef<HTMLTextAreaElement>(null);
  const sessionIdRef = useRef<number>(undefined);
  const hasSession = (): boolean =>
    inputMethod.editor !== null &&
    inputMethod.editor.sessionId === sessionIdRef.current;

  useEffect(() =>
    inputMethod.stateChanges.subscribe(() => {
      if (elementRef.current && hasSession()) {
        const { start, end } = inputMethod.selection;
        elementRef.current.value = inputMethod.text;
        elementRef.current.setSelectionRange(start, end);
      }
    }),
  );

  function startSession(element: HTMLTextAreaElement): void {
    if (!hasSession()) {
      inputMethod.focusField(field, element.value);
      sessionIdRef.current = inputMethod.editor?.sessionId;
    }
  }

  function reportChange(element: HTMLTextAreaElement): void {
    const { value, selectionStart, selectionEnd } = element;
    const { start, end } = inputMethod.selection;
    const hasChanged =
      value !== inputMethod.text ||
      selectionStart !== start ||
      selectionEnd !== end;
    if (hasSession() && hasChanged) {
      inputMethod.setText(value, selectionStart, selectionEnd);
    }
  }

  return (
    <textarea
      ref={elementRef}
      className={isPassword ? 'host-field password' : 'host-field'}
      aria-label={label}
      placeholder={placeholder}
      rows={1}
      dir="auto"
      inputMode="none"
      spellCheck={false}
      onFocus={event => startSession(event.currentTarget)}
      onClick={event => startSession(event.currentTarget)}
      onInput={event => reportChange(event.currentTarget)}
      onSelect={event => reportChange(event.currentTarget)}
    />
  );
}
