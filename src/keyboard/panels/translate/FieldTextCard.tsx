import type { ReactNode } from 'react';
import type { FieldContent } from '../../input/FieldEditor';
import { TextCard } from './TextCard';

interface Props {
  content: FieldContent | null;
}

export function FieldTextCard({ content }: Props): ReactNode {
  if (content === null || content.text.trim() === '') {
    const reason =
      content === null
        ? "This app doesn't let the keyboard read its field."
        : 'The field is empty.';
    return (
      <TextCard
        label="Field text"
        text={`${reason} Paste some text to translate it.`}
        isMuted
      />
    );
  }
  return (
    <TextCard
      label="Field text"
      caption={content.isSelection ? 'Selection' : undefined}
      text={content.text}
    />
  );
}
