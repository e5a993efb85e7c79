import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { useAnnouncement } from '../../../components/ui/useAnnouncement';
import { spacing } from '../../../constants/layout';
import {
  getAutomaticValues,
  listPlaceholders,
  resolvePlaceholder,
  type PlaceholderValues,
} from '../../../domain/placeholders';
import { useSession } from '../../../hooks/useSession';
import type { FillInRequest } from '../../input/panel';
import { useKeyboard, useKeyboardState } from '../../KeyboardContext';
import { PanelInput } from '../../PanelInput';
import {
  useBufferText,
  usePanelBuffer,
  useRetainedState,
} from '../../panelState';
import { PanelFrame } from '../shared/PanelFrame';
import { PanelHeader } from '../shared/PanelHeader';
import { useInsertion } from '../useInsertion';
import { FillInPreview } from './FillInPreview';

interface Props {
  request: FillInRequest;
}

interface Progress {
  index: number;
  /** What was typed for the other placeholders; the buffer holds the active one. */
  typedValues: PlaceholderValues;
}

export function FillInPanel({ request }: Props): ReactNode {
  const keyboard = useKeyboard();
  const isPrivate = useKeyboardState(state => state.isPrivate);
  const { finishInsertion } = useInsertion();
  const { account } = useSession();
  const [automaticValues] = useState(() =>
    getAutomaticValues(account, new Date()),
  );
  const [{ index, typedValues }, setProgress] = useRetainedState<Progress>(
    'fillIn.progress',
    { index: 0, typedValues: new Map() },
  );
  const buffer = usePanelBuffer('fillIn.value');
  const text = useBufferText(buffer);

  const placeholders = listPlaceholders(request.text, automaticValues);
  const placeholder = placeholders[index];
  const position = `${index + 1} of ${placeholders.length}`;
  useAnnouncement(placeholder ? `${placeholder.name}, ${position}` : null);
  if (placeholder === undefined) {
    return null;
  }
  const { key, name, defaultValue } = placeholder;
  const values = new Map([...automaticValues, ...typedValues, [key, text]]);
  const isFilled = resolvePlaceholder(placeholder, values) !== null;
  const isLast = index === placeholders.length - 1;

  function moveToIndex(nextIndex: number): void {
    const nextKey = placeholders[nextIndex]?.key ?? '';
    setProgress({
      index: nextIndex,
      typedValues: new Map([...typedValues, [key, text]]),
    });
    buffer.setText(typedValues.get(nextKey) ?? '');
  }

  function goBack(): void {
    if (index > 0) {
      moveToIndex(index - 1);
    } else if (request.returnTo === undefined) {
      keyboard.closePanel();
    } else {
      keyboard.openPanel({ name: request.returnTo });
    }
  }

  function submitValue(): void {
    if (!isFilled) {
      keyboard.showNotice(`Fill in “${name}” first`);
    } else if (isLast) {
      void finishInsertion(request, values);
    } else {
      moveToIndex(index + 1);
    }
  }

  return (
    <PanelFrame
      header={
        <PanelHeader
          title={request.title}
          backLabel={index > 0 ? 'Previous field' : 'Back'}
          onBack={goBack}
        >
          <AppText size="small" color="foregroundMuted" style={styles.position}>
            {position}
          </AppText>
          <Button
            label={isLast ? 'Insert' : 'Next'}
            aria-label={isLast ? 'Insert' : 'Next field'}
            isCompact
            isDisabled={!isFilled}
            onPress={submitValue}
          />
        </PanelHeader>
      }
      controls={
        <PanelInput
          buffer={buffer}
          label={name}
          placeholder={defaultValue === '' ? 'Optional' : (defaultValue ?? '')}
          autoFocus
          capitalization={/\bname\b/i.test(name) ? 'words' : 'none'}
          enterAction={isLast ? 'done' : 'next'}
          onSubmit={submitValue}
          leading={
            <AppText
              size="small"
              weight="semibold"
              color="foregroundMuted"
              numberOfLines={1}
              style={styles.name}
            >
              {name}
            </AppText>
          }
          trailing={
            !isPrivate && (
              <Button
                label="Paste"
                variant="text"
                icon={ClipboardPaste}
                isCompact
                onPress={() => keyboard.clipboard.paste(buffer)}
              />
            )
          }
        />
      }
    >
      <FillInPreview text={request.text} values={values} activeKey={key} />
    </PanelFrame>
  );
}

const styles = StyleSheet.create({
  position: { paddingHorizontal: spacing.sm },
  name: { maxWidth: '35%' },
});
