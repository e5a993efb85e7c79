import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useEffect, type ReactNode } from 'react';
import { Button } from '../../../components/ui/Button';
import { useDictation } from '../../../hooks/useDictation';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { usePlatform } from '../../../platform/PlatformContext';
import { usePanelBuffer, useRetainedState } from '../../panelState';
import { OfflineStatus } from '../shared/OfflineStatus';
import { PanelStatus } from '../shared/PanelStatus';
import { ProgressView } from '../shared/ProgressView';
import { Recorder } from './Recorder';
import { TranscriptEditor } from './TranscriptEditor';

export function VoicePanel(): ReactNode {
  const { microphonePermission } = usePlatform();
  const isOnline = useIsOnline();
  const dictation = useDictation();
  const { permission, status, failure, transcript, discard } = dictation;
  const buffer = usePanelBuffer('voice.transcript');
  const [isEditing, setIsEditing] = useRetainedState('voice.isEditing', false);

  // The transcript leaves the store as soon as the buffer has it.
  useEffect(() => {
    if (transcript !== null) {
      buffer.setText(transcript);
      setIsEditing(true);
      discard();
    }
  }, [transcript, buffer, setIsEditing, discard]);

  if (isEditing) {
    return (
      <TranscriptEditor
        buffer={buffer}
        onDiscard={() => {
          buffer.setText('');
          setIsEditing(false);
        }}
      />
    );
  }
  if (status === 'transcribing' || transcript !== null) {
    return (
      <ProgressView
        label="Transcribing…"
        rowCount={1}
        onCancel={() => discard()}
      />
    );
  }
  if (failure?.canRetry) {
    return (
      <PanelStatus
        icon={CircleAlert}
        isError
        title={failure.message}
        message="Your recording is kept, so you don't need to say it again."
      >
        <Button
          label="Discard"
          variant="neutral"
          isCompact
          onPress={() => discard()}
        />
        <Button
          label="Try again"
          isCompact
          isDisabled={!isOnline}
          onPress={() => dictation.retryTranscription()}
        />
      </PanelStatus>
    );
  }
  if (!isOnline && status === 'idle') {
    return <OfflineStatus hasInput={false} />;
  }
  if (permission === 'denied') {
    return (
      <PanelStatus
        icon={MicOff}
        title="Microphone is off"
        message="Allow it to dictate. Replydeck only listens while you are recording."
      >
        <Button
          label="Open settings"
          isCompact
          onPress={() => microphonePermission.openSettings()}
        />
      </PanelStatus>
    );
  }
  return permission === 'granted' && <Recorder dictation={dictation} />;
}
