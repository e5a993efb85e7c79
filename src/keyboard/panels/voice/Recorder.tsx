import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Notice } from '../../../components/ui/Notice';
import { spacing } from '../../../constants/layout';
import { MAX_RECORDING_MS } from '../../../constants/limits';
import type { Dictation } from '../../../hooks/useDictation';
import { usePlatform } from '../../../platform/PlatformContext';
import { useIsPanelShort } from '../shared/useIsPanelShort';
import { LevelMeter } from './LevelMeter';
import { RecordButton } from './RecordButton';

interface Props {
  dictation: Dictation;
}

function formatDuration(durationMs: number): string {
  const seconds = Math.floor(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

function getHint(isRecording: boolean, isCancelling: boolean): string {
  if (!isRecording) {
    return 'Hold to record';
  }
  return isCancelling
    ? 'Release to cancel'
    : 'Release to transcribe · slide away to cancel';
}

export function Recorder({ dictation }: Props): ReactNode {
  const { inputMethod } = usePlatform();
  const isShort = useIsPanelShort();
  const [isInCancelArea, setIsInCancelArea] = useState(false);
  const { status, elapsedMs, levels, failure } = dictation;
  const isRecording = status === 'recording';
  const isCancelling = isRecording && isInCancelArea;

  return (
    <View style={[styles.recorder, isShort && styles.row]}>
      <View style={styles.display}>
        {failure === null ? (
          <>
            <AppText role="timer" size="small" color="foregroundMuted">
              <AppText size="title" weight="bold" style={styles.time}>
                {formatDuration(elapsedMs)}
              </AppText>
              {` / ${formatDuration(MAX_RECORDING_MS)}`}
            </AppText>
            <LevelMeter levels={levels} />
          </>
        ) : (
          <Notice message={failure.message} style={styles.notice} />
        )}
      </View>
      <View style={styles.control}>
        <RecordButton
          isRecording={isRecording}
          isCancelling={isCancelling}
          onChangeCancelling={setIsInCancelArea}
          onStart={() => {
            inputMethod.performHapticFeedback();
            dictation.startRecording();
          }}
          onStop={dictation.stopRecording}
          onCancel={dictation.cancelRecording}
        />
        <AppText
          size="small"
          color={isCancelling ? 'error' : 'foregroundMuted'}
          style={styles.hint}
        >
          {getHint(isRecording, isCancelling)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  recorder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  row: { flexDirection: 'row' },
  // Fixed sizes keep the button under the finger when the texts change.
  display: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    width: 280,
    minHeight: 76,
  },
  control: { alignItems: 'center', gap: spacing.sm, width: 300 },
  notice: { alignSelf: 'stretch' },
  time: { fontVariant: ['tabular-nums'] },
  hint: { textAlign: 'center' },
});
