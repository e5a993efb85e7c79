import Keyboard from 'lucide-react-native/icons/keyboard';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { TextField } from '../components/forms/TextField';
import { AppBar } from '../components/layout/AppBar';
import { ScreenLayout } from '../components/layout/ScreenLayout';
import { ScrollContent } from '../components/layout/ScrollContent';
import { SetupStep } from '../components/settings/SetupStep';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { ListGroup } from '../components/ui/ListGroup';
import { StatusView } from '../components/ui/StatusView';
import { spacing } from '../constants/layout';
import { useKeyboardSetupStatus } from '../hooks/useKeyboardSetupStatus';
import { usePlatform } from '../platform/PlatformContext';

const STEPS = [
  {
    title: 'Enable Replydeck',
    instruction: 'Turn it on in system settings',
    confirmation: 'Enabled in system settings',
  },
  {
    title: 'Switch to Replydeck',
    instruction: 'Pick it from the keyboard list',
    confirmation: 'It’s your current keyboard',
  },
  {
    title: 'Try it',
    instruction: 'Insert your first template',
    confirmation: 'It works the same in every app',
  },
];

interface Props {
  /** True after the first sign-in, where Skip replaces Back. */
  isOnboarding: boolean;
  onClose: () => void;
}

export function KeyboardSetupScreen({
  isOnboarding,
  onClose,
}: Props): ReactNode {
  const { inputMethod } = usePlatform();
  const status = useKeyboardSetupStatus();
  const scrollRef = useRef<ScrollView>(null);
  const [trialText, setTrialText] = useState('');
  const isReady = status !== null && status.isEnabled && status.isSelected;
  const doneStepCount = isReady
    ? 2 + Number(trialText !== '')
    : Number(status?.isEnabled ?? false);

  function renderMainButton(): ReactNode {
    if (isReady) {
      return <Button label="Done" onPress={onClose} />;
    }
    return status?.isEnabled ? (
      <Button
        label="Choose keyboard"
        onPress={() => inputMethod.showInputPicker()}
      />
    ) : (
      <Button
        label="Open keyboard settings"
        onPress={() => inputMethod.openInputSettings()}
      />
    );
  }

  return (
    <ScreenLayout
      header={
        isOnboarding ? (
          <View style={styles.skipRow}>
            <Button label="Skip" variant="mutedText" onPress={onClose} />
          </View>
        ) : (
          <AppBar title="Keyboard setup" onBack={onClose} />
        )
      }
      footer={renderMainButton()}
    >
      <ScrollContent ref={scrollRef} contentContainerStyle={styles.content}>
        <View>
          <StatusView
            icon={Keyboard}
            title={isReady ? 'Your keyboard is on' : 'Turn on your keyboard'}
            message={
              isReady
                ? 'Templates, AI replies, translation and voice are above the keys.'
                : 'Android shows a warning for every new keyboard. Replydeck never records what you type.'
            }
          />
        </View>
        <ListGroup>
          {STEPS.map(({ title, instruction, confirmation }, index) => {
            const isDone = index < doneStepCount;
            const incompleteState =
              index === doneStepCount ? 'current' : 'upcoming';
            return (
              <SetupStep
                key={title}
                number={index + 1}
                title={title}
                description={isDone ? confirmation : instruction}
                state={isDone ? 'done' : incompleteState}
              />
            );
          })}
        </ListGroup>
        {isReady && (
          <Card
            style={styles.trial}
            onLayout={() => scrollRef.current?.scrollToEnd({ animated: false })}
          >
            <TextField
              label="Try it here"
              placeholder="Tap here, then open Templates"
              value={trialText}
              multiline
              onChangeText={setTrialText}
            />
          </Card>
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  skipRow: { alignItems: 'flex-end', padding: spacing.xs },
  content: { paddingTop: 0 },
  trial: { padding: spacing.md },
});
