import { useEffect, type ReactNode } from 'react';
import { useAiDrafts } from '../../../hooks/useAiDrafts';
import { usePreferences } from '../../../hooks/usePreferences';
import type { DraftResult } from '../../../services/api/ai';
import {
  useBufferText,
  usePanelBuffer,
  usePasteTarget,
  useRetainedState,
} from '../../panelState';
import { OfflineStatus } from '../shared/OfflineStatus';
import { ProgressView } from '../shared/ProgressView';
import { DraftList } from './DraftList';
import { ReplyComposer } from './ReplyComposer';
import { formatReplyOptions, type ReplyOptions } from './replyOptions';

export function ReplyPanel(): ReactNode {
  const ai = useAiDrafts('reply');
  const messageBuffer = usePanelBuffer('reply.message');
  const instructionBuffer = usePanelBuffer('reply.instruction');
  const message = useBufferText(messageBuffer);

  const { preferences } = usePreferences();
  const [chosenOptions, setChosenOptions] = useRetainedState<
    Partial<ReplyOptions>
  >('reply.options', {});
  const options: ReplyOptions = {
    tone: preferences.tone,
    language: preferences.outputLanguage,
    emojiRange: preferences.emojiRange,
    ...chosenOptions,
  };

  // The store drops a result when the panel closes. The retained copy outlasts
  // the fill-in step and an app switch, and stays with the app it was made in.
  const [result, setResult] = useRetainedState<DraftResult | null>(
    'reply.result',
    null,
  );
  useEffect(() => {
    if (ai.result !== null) {
      setResult(ai.result);
    }
  }, [ai.result, setResult]);

  function showComposer(): void {
    ai.clearResult();
    setResult(null);
  }
  usePasteTarget(messageBuffer, showComposer);

  function generateDrafts(): void {
    const instruction = instructionBuffer.state.get().text.trim() || undefined;
    ai.requestDrafts({ text: message, instruction, ...options });
  }

  if (ai.isLoading) {
    return (
      <ProgressView
        label="Writing drafts…"
        rowCount={3}
        onCancel={ai.cancelRequest}
      />
    );
  }
  const shownResult = ai.result ?? result;
  if (shownResult !== null) {
    return (
      <DraftList
        result={shownResult}
        summary={formatReplyOptions(options)}
        errorMessage={ai.errorMessage}
        onGenerate={generateDrafts}
        onBack={showComposer}
      />
    );
  }
  if (ai.isOffline) {
    return <OfflineStatus hasInput={message !== ''} />;
  }
  return (
    <ReplyComposer
      messageBuffer={messageBuffer}
      instructionBuffer={instructionBuffer}
      options={options}
      errorMessage={ai.errorMessage}
      onChangeOptions={changes =>
        setChosenOptions({ ...chosenOptions, ...changes })
      }
      onGenerate={generateDrafts}
    />
  );
}
