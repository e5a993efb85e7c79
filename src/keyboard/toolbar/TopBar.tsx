import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { memo, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/ui/IconButton';
import { spacing } from '../../constants/layout';
import { useShortcutMatches } from '../../hooks/useShortcutMatches';
import { useKeyboard } from '../KeyboardContext';
import { useContainerState } from '../useContainerState';
import { ShortcutSuggestions } from './ShortcutSuggestions';
import { Toolbar } from './Toolbar';
import { WordSuggestions } from './WordSuggestions';

/** Returns the last `value` from before `isFrozen` became true. */
function useFrozenValue<Value>(value: Value, isFrozen: boolean): Value {
  const frozenValueRef = useRef(value);
  useLayoutEffect(() => {
    if (!isFrozen) {
      frozenValueRef.current = value;
    }
  });
  return isFrozen ? frozenValueRef.current : value;
}

/** Shows suggestions while there are any, and otherwise the toolbar. */
export const TopBar = memo(function TopBar({ width }: { width: number }) {
  const { typing, fieldEditor, rollover } = useKeyboard();
  const { suggestions } = typing;
  const bar = useContainerState(suggestions.state, state => state);
  const matches = useShortcutMatches(bar.shortcutTrigger?.slice(1) ?? null);
  const lastEdit = useContainerState(
    fieldEditor.state,
    state => state.lastEdit,
  );
  // During a rollover the keys' touches arrive at a button here, which must stay mounted.
  const { words, shortcutTrigger, templates, canUndo } = useFrozenValue(
    { ...bar, templates: matches, canUndo: lastEdit !== null },
    useContainerState(rollover.state, state => state.isActive),
  );
  const hasShortcuts = shortcutTrigger !== null && templates.length > 0;
  const hasSuggestions = hasShortcuts || words !== null;
  return (
    <>
      {/* It stays mounted, because it returns after every word. */}
      <View style={hasSuggestions ? styles.hidden : styles.toolbar}>
        <Toolbar width={width} canUndo={canUndo} />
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
