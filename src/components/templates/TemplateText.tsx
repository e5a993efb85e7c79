import type { ComponentProps, ReactNode } from 'react';
import { parseSegments } from '../../domain/placeholders';
import type { TextRange } from '../../domain/search';
import { AppText } from '../ui/AppText';
import { HighlightedText } from './HighlightedText';
import { getPlaceholderLabel } from './placeholderLabels';
import { PlaceholderTag } from './PlaceholderTag';

interface Props extends Omit<ComponentProps<typeof AppText>, 'children'> {
  text: string;
  highlights?: readonly TextRange[];
}

/** Template text with its placeholders drawn as tags. */
export function TemplateText({
  text,
  highlights = [],
  ...textProps
}: Props): ReactNode {
  const spans: ReactNode[] = [];
  let offset = 0;
  for (const segment of parseSegments(text)) {
    spans.push(
      segment.type === 'placeholder' ? (
        <PlaceholderTag
          key={offset}
          label={getPlaceholderLabel(segment.name)}
        />
      ) : (
        <HighlightedText
          key={offset}
          text={segment.text}
          ranges={highlights}
          offset={offset}
        />
      ),
    );
    offset += segment.text.length;
  }
  return <AppText {...textProps}>{spans}</AppText>;
}
