import {
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import type { FakeServices } from '../fakes/createFakeServices';
import { sampleFields } from '../fakes/sampleFields';
import { ChatView } from './ChatView';
import { emulateTouch } from './emulateTouch';
import { HostField } from './HostField';

const FORM_FIELDS = [
  { label: 'Notes', field: sampleFields.multiLine },
  { label: 'Email', field: sampleFields.email },
  { label: 'Website', field: sampleFields.url },
  { label: 'Amount', field: sampleFields.number },
  { label: 'Phone', field: sampleFields.phone },
  { label: 'Password', field: sampleFields.password },
  { label: 'Incognito', field: sampleFields.noLearning },
];

interface Props {
  services: FakeServices;
  keyboard: ReactNode;
}

/** Any other app on the phone, with the input method's window beneath it. */
export function MessagingApp({ services, keyboard }: Props): ReactNode {
  const { inputMethod } = services;
  const [view, setView] = useState<'Chat' | 'Form'>('Chat');
  const subscribe = (listener: () => void): (() => void) =>
    inputMethod.stateChanges.subscribe(listener);
  const editor = useSyncExternalStore(subscribe, () => inputMethod.editor);
  const frame = useSyncExternalStore(subscribe, () => inputMethod.frame);

  // Android keeps the focused field above the keyboard.
  useEffect(() => {
    document
      .querySelector('.host-field:focus')
      ?.scrollIntoView({ block: 'nearest' });
  }, [editor, frame]);

  return (
    <div className="messaging-app">
      <div className="messaging-bar">
        {(['Chat', 'Form'] as const).map(name => (
          <button
            key={name}
            aria-pressed={view === name}
            onClick={() => {
              inputMethod.hideKeyboard();
              setView(name);
            }}
          >
            {name}
          </button>
        ))}
        {editor && (
          <button className="push" onClick={() => inputMethod.hideKeyboard()}>
            Hide keyboard
          </button>
        )}
      </div>
      {view === 'Chat' ? (
        <ChatView services={services} />
      ) : (
        <div className="form">
          {FORM_FIELDS.map(({ label, field }) => (
            <label key={label}>
              {label}
              <HostField
                inputMethod={inputMethod}
                field={field}
                label={label}
                isPassword={field === sampleFields.password}
              />
            </label>
          ))}
        </div>
      )}
      <section
        aria-label="Keyboard"
        className={editor ? 'keyboard' : 'keyboard concealed'}
        style={{ height: frame.heightDp, background: frame.backgroundColor }}
        onPointerDownCapture={emulateTouch}
        // An input method's window never takes the focus from the field.
        onMouseDown={event => event.preventDefault()}
      >
        {keyboard}
      </section>
    </div>
  );
}
