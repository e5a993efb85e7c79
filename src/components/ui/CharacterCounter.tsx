import { memo } from 'react';
import { countCodePoints } from '../../utils/text';
import { AppText } from './AppText';

interface Props {
  text: string;
  maxLength: number;
}

export const CharacterCounter = memo(function CharacterCounter({
  text,
  maxLength,
}: Props) {
  const length = countCodePoints(text);
  return (
    <AppText
      size="caption"
      color={length > maxLength ? 'error' : 'foregroundMuted'}
    >
      {`${length}/${maxLength}`}
    </AppText>
  );
});
