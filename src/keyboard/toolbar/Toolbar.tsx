import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Languages from 'lucide-react-native/icons/languages';
import LayoutList from 'lucide-react-native/icons/layout-list';
import Mic from 'lucide-react-native/icons/mic';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { usePlatform } from '../../platform/PlatformContext';
import { isActionAllowed } from '../input/restrictions';
import { useKeyboard, useKeyboardState } from '../KeyboardContext';
import { useContainerState } from '../useContainerState';
import { ToolbarButton } from './ToolbarButton';

const PANEL_BUTTONS = [
  { name: 'templates', label: 'Templates', icon: LayoutList },
  { name: 'reply', label: 'Reply', icon: Sparkles },
  { name: 'translate', label: 'Translate', icon: Languages },
  { name: 'voice', label: 'Voice', icon: Mic },
] as const;

export const Toolbar = memo(function Toolbar() {
  const { appLinks } = usePlatform();
  const keyboard = useKeyboard();
  const restriction = useKeyboardState(state => state.restriction);
  const openPanelName = useKeyboardState(state => state.panel?.name);
  const canUndo = useContainerState(
    keyboard.fieldEditor.state,
    state => state.lastEdit !== null,
  );

  const openSettings = (): void => {
    appLinks
      .openUrl('replydeck://settings')
      .catch(() => keyboard.showNotice("Couldn't open Replydeck"));
  };

  return (
    <View role="toolbar" aria-label="Keyboard actions" style={styles.toolbar}>
      {PANEL_BUTTONS.map(({ name, label, icon }) => {
        const isOpen = name === openPanelName;
        return (
          <ToolbarButton
            key={name}
            icon={isOpen ? ChevronLeft : icon}
            label={label}
            isExpanded={isOpen}
            isDisabled={!isActionAllowed(name, restriction)}
            onPress={() =>
              isOpen ? keyboard.closePanel() : keyboard.openPanel({ name })
            }
          />
        );
      })}
      <ToolbarButton
        icon={ClipboardPaste}
        label="Paste"
        isDisabled={!isActionAllowed('paste', restriction)}
        onPress={() => keyboard.paste()}
      />
      <ToolbarButton
        icon={Settings}
        label="Settings"
        isDisabled={!isActionAllowed('settings', restriction)}
        onPress={openSettings}
      />
      {canUndo && openPanelName === undefined && (
        <ToolbarButton
          icon={Undo2}
          label="Undo"
          color="primary"
          onPress={() => keyboard.undoEdit()}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  toolbar: { flex: 1, flexDirection: 'row', paddingHorizontal: spacing.xs },
});
