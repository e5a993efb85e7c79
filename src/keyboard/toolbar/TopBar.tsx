import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/ui/IconButton';
import { spacing } from '../../constants/layout';
import { useShortcutMatches } from '../../hooks/useShortcutMatches';
import { useKeyboard } from '../KeyboardContext';
import { useContainerState } from '../useContainerState';
import { ShortcutSuggestions } from './ShortcutSuggestions';
import { Toolbar } from './Toolbar';
import { WordSuggestions } from './WordSuggestions';

/** Shows suggestions while there are any, and otherwise the toolbar. */
export const TopBar = memo(function TopBar() {
  const { suggestions } = useKeyboard().typing;
  const { words, shortcutTrigger } = useContainerState(
    suggestions.state,
    state => state,
  );
  const templates = useShortcutMatches(shortcutTrigger?.slice(1) ?? null);
  const hasShortcuts = shortcutTrigger !== null && templates.length > 0;
  const hasSuggestions = hasShortcuts || words !== null;
  return (
    <>
      {/* It stays mounted, because it returns after every word. */}
      <View style={hasSuggestions ? styles.hidden : styles.toolbar}>
        <Toolbar />
      </View>
      {hasSuggestions && (
        <View role="group" aria-label="Suggestions" style={styles.bar}>
          <IconButton
            icon={LayoutGrid}
            label="Show toolbar"
            onPress={() => suggestions.reset()}
          />
          {hasShortcuts && (
            <ShortcutSuggestions
              templates={templates}
              trigger={shortcutTrigger}
            />
          )}
          {words && <WordSuggestions words={words} />}
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  toolbar: { flex: 1 },
  hidden: { display: 'none' },
  bar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
  },
});
