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
import { ToolbarButton } from './ToolbarButton';

const PANEL_BUTTONS = [
  { name: 'templates', label: 'Templates', icon: LayoutList },
  { name: 'reply', label: 'Reply', icon: Sparkles },
  { name: 'translate', label: 'Translate', icon: Languages },
  { name: 'voice', label: 'Voice', icon: Mic },
] as const;

/** Below this width, in dp, a label or a seventh button would shrink the touch targets. */
const MIN_FULL_WIDTH = 360;

interface Props {
  width: number;
  canUndo: boolean;
}

export const Toolbar = memo(function Toolbar({ width, canUndo }: Props) {
  const { appLinks } = usePlatform();
  const keyboard = useKeyboard();
  const restriction = useKeyboardState(state => state.restriction);
  const openPanelName = useKeyboardState(state => state.panel?.name);
  const hasUndo = canUndo && openPanelName === undefined;
  const isNarrow = width < MIN_FULL_WIDTH;

  const openSettings = (): void => {
    appLinks
      .openUrl('replydeck://settings')
      .catch(() => keyboard.showNotice("Couldn't open Replydeck"));
  };

  return (
    <View role="toolbar" aria-label="Keyboard actions" style={styles.toolbar}>
      {PANEL_BUTTONS.map(({ name, label, icon }) => {
        const isOpen = name === openPanelName;
        const hasLabel = isOpen && !isNarrow;
        return (
          <ToolbarButton
            key={name}
            icon={hasLabel ? ChevronLeft : icon}
            label={label}
            isExpanded={isOpen}
            isLabelVisible={hasLabel}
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
        onPress={() =>
          keyboard.rollover.waitForAction(keyboard.clipboard.paste())
        }
      />
      {!(hasUndo && isNarrow) && (
        <ToolbarButton
          icon={Settings}
          label="Settings"
          isDisabled={!isActionAllowed('settings', restriction)}
          onPress={openSettings}
        />
      )}
      {hasUndo && (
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
  toolbar: { flex: 1, flexDirection: 'row', paddingLeft: spacing.xs },
});
