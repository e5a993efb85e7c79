import { useEffect, useState, type ReactNode } from 'react';
import type { FakeServices } from '../fakes/createFakeServices';
import { ACTION_SEND, sampleFields } from '../fakes/sampleFields';
import { HostField } from './HostField';

const CUSTOMER_MESSAGE =
  'Hi, my order 4821 was due on Monday and has not arrived. Where is the parcel?';

export function ChatView({ services }: { services: FakeServices }): ReactNode {
  const { inputMethod, clipboard } = services;
  const [sentMessages, setSentMessages] = useState<string[]>([]);
  const [isCopied, setIsCopied] = useState(false);

  useEffect(
    () =>
      inputMethod.editorActions.subscribe(actionId => {
        const { text } = inputMethod;
        if (actionId === ACTION_SEND && text !== '') {
          setSentMessages(messages => [...messages, text]);
          inputMethod.setText('');
        }
      }),
    [inputMethod],
  );

  function copyMessage(): void {
    clipboard.text = CUSTOMER_MESSAGE;
    setIsCopied(true);
  }

  return (
    <>
      <div className="conversation" role="log" aria-label="Conversation">
        <p className="bubble">{CUSTOMER_MESSAGE}</p>
        <button className="text-button" onClick={copyMessage}>
          {isCopied ? 'Copied' : 'Copy message'}
        </button>
        {sentMessages.map((message, index) => (
          <p key={index} className="bubble sent" dir="auto">
            {message}
          </p>
        ))}
      </div>
      <div className="composer">
        <HostField
          inputMethod={inputMethod}
          field={sampleFields.chat}
          label="Chat message"
          placeholder="Message"
        />
      </div>
    </>
  );
}
