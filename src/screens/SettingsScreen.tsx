import Globe from 'lucide-react-native/icons/globe';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Languages from 'lucide-react-native/icons/languages';
import LogOut from 'lucide-react-native/icons/log-out';
import Palette from 'lucide-react-native/icons/palette';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Smile from 'lucide-react-native/icons/smile';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONE_ICONS } from '../components/ai/toneIcons';
import { StepSlider } from '../components/forms/StepSlider';
import { SwitchItem } from '../components/forms/SwitchItem';
import { AppBar } from '../components/layout/AppBar';
import { ScreenLayout } from '../components/layout/ScreenLayout';
import { ScrollContent } from '../components/layout/ScrollContent';
import { AccountSummary } from '../components/settings/AccountSummary';
import {
  SettingsSheet,
  type SettingsSheetName,
} from '../components/settings/SettingsSheet';
import { Card } from '../components/ui/Card';
import { ListGroup } from '../components/ui/ListGroup';
import { ListItem } from '../components/ui/ListItem';
import {
  KEYBOARD_LANGUAGE_OPTIONS,
  LANGUAGE_OPTIONS,
} from '../constants/languages';
import { spacing } from '../constants/layout';
import {
  APPEARANCE_OPTIONS,
  EMOJI_RANGE_OPTIONS,
  getOptionLabel,
  TONE_OPTIONS,
} from '../constants/options';
import { useDeviceSettings } from '../hooks/useDeviceSettings';
import { useKeyboardSetupStatus } from '../hooks/useKeyboardSetupStatus';
import { usePreferences } from '../hooks/usePreferences';
import { useSession } from '../hooks/useSession';

interface Props {
  onOpenKeyboardSetup: () => void;
  onOpenAcknowledgements: () => void;
  onBack: () => void;
}

export function SettingsScreen({
  onOpenKeyboardSetup,
  onOpenAcknowledgements,
  onBack,
}: Props): ReactNode {
  const { account } = useSession();
  const { preferences, updatePreferences } = usePreferences();
  const { settings, updateSettings } = useDeviceSettings();
  const setupStatus = useKeyboardSetupStatus();
  const [sheetName, setSheetName] = useState<SettingsSheetName | null>(null);
  const setupLabel = setupStatus?.isEnabled ? 'Enabled' : 'Not enabled';

  return (
    <ScreenLayout
      header={<AppBar title="Settings" onBack={onBack} />}
      sheet={
        sheetName && (
          <SettingsSheet name={sheetName} onClose={() => setSheetName(null)} />
        )
      }
    >
      <ScrollContent>
        {account && (
          <Card style={styles.account}>
            <AccountSummary account={account} />
          </Card>
        )}
        <ListGroup caption="Writing defaults">
          <ListItem
            icon={TONE_ICONS[preferences.tone]}
            label="Tone"
            value={getOptionLabel(TONE_OPTIONS, preferences.tone)}
            onPress={() => setSheetName('tone')}
          />
          <ListItem
            icon={Globe}
            label="Output language"
            value={getOptionLabel(LANGUAGE_OPTIONS, preferences.outputLanguage)}
            onPress={() => setSheetName('language')}
          />
          <View>
            <ListItem icon={Smile} label="Emoji range" />
            <StepSlider
              label="Emoji range"
              options={EMOJI_RANGE_OPTIONS}
              value={preferences.emojiRange}
              onChange={emojiRange => updatePreferences({ emojiRange })}
            />
          </View>
        </ListGroup>
        <ListGroup caption="Keyboard">
          <ListItem
            icon={Keyboard}
            label="Keyboard setup"
            value={setupStatus ? setupLabel : undefined}
            valueColor={setupStatus?.isEnabled ? 'primary' : 'warning'}
            onPress={onOpenKeyboardSetup}
          />
          <ListItem
            icon={Languages}
            label="Keyboard language"
            value={getOptionLabel(
              KEYBOARD_LANGUAGE_OPTIONS,
              settings.keyboardLanguage,
            )}
            onPress={() => setSheetName('keyboardLanguage')}
          />
          <SwitchItem
            icon={SpellCheck}
            label="Autocorrect"
            description="For English, on this phone"
            value={settings.isAutocorrectEnabled}
            onChange={isAutocorrectEnabled =>
              updateSettings({ isAutocorrectEnabled })
            }
          />
          <ListItem
            icon={Palette}
            label="Appearance"
            value={getOptionLabel(APPEARANCE_OPTIONS, settings.appearance)}
            onPress={() => setSheetName('appearance')}
          />
        </ListGroup>
        <ListGroup caption="Account">
          <ListItem
            icon={LogOut}
            label="Sign out"
            onPress={() => setSheetName('signOut')}
          />
          <ListItem
            icon={Trash}
            label="Request data deletion"
            isDestructive
            onPress={() => setSheetName('dataDeletion')}
          />
        </ListGroup>
        <ListGroup caption="About">
          <ListItem
            icon={ScrollText}
            label="Open-source licenses"
            onPress={onOpenAcknowledgements}
          />
        </ListGroup>
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  account: { padding: spacing.md },
});
