import type { LucideIcon } from 'lucide-react-native';
import Car from 'lucide-react-native/icons/car';
import Coffee from 'lucide-react-native/icons/coffee';
import Delete from 'lucide-react-native/icons/delete';
import Flag from 'lucide-react-native/icons/flag';
import Hand from 'lucide-react-native/icons/hand';
import Leaf from 'lucide-react-native/icons/leaf';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Search from 'lucide-react-native/icons/search';
import Shapes from 'lucide-react-native/icons/shapes';
import Smile from 'lucide-react-native/icons/smile';
import Trophy from 'lucide-react-native/icons/trophy';
import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { Touchable } from '../../components/ui/Touchable';
import { MIN_TOUCH_TARGET, radii } from '../../constants/layout';
import { useTheme } from '../../theme/ThemeContext';
import { TextBuffer } from '../input/TextBuffer';
import { useKeyboard } from '../KeyboardContext';
import { EmojiButton } from './EmojiButton';
import { getEmojiGroup, type Emoji, type EmojiGroupName } from './emojiCatalog';
import { SkinTonePicker } from './SkinTonePicker';

const CATEGORIES: { name: EmojiGroupName; label: string; icon: LucideIcon }[] =
  [
    { name: 'smileys-emotion', label: 'Smileys', icon: Smile },
    { name: 'people-body', label: 'People', icon: Hand },
    { name: 'animals-nature', label: 'Animals and nature', icon: Leaf },
    { name: 'food-drink', label: 'Food and drink', icon: Coffee },
    { name: 'travel-places', label: 'Travel and places', icon: Car },
    { name: 'activities', label: 'Activities', icon: Trophy },
    { name: 'objects', label: 'Objects', icon: Lightbulb },
    { name: 'symbols', label: 'Symbols', icon: Shapes },
    { name: 'flags', label: 'Flags', icon: Flag },
  ];

export function EmojiPicker({ width }: { width: number }): ReactNode {
  const { colors } = useTheme();
  const keyboard = useKeyboard();
  const [groupName, setGroupName] = useState<EmojiGroupName>('smileys-emotion');
  const [heldEmoji, setHeldEmoji] = useState<Emoji | null>(null);
  const emojis = useMemo(() => getEmojiGroup(groupName), [groupName]);
  const columnCount = Math.floor(width / MIN_TOUCH_TARGET);

  const openSearch = (): void => {
    const query = new TextBuffer();
    query.setOptions({
      isMultiline: false,
      capitalization: 'none',
      enterAction: 'done',
      onSubmit: () => keyboard.closeEmojiPicker(),
    });
    keyboard.searchEmoji(query);
  };

  return (
    <>
      <FlatList
        // A FlatList cannot change its column count, and a new category starts at the top.
        key={`${groupName}:${columnCount}`}
        data={emojis}
        numColumns={columnCount}
        initialNumToRender={6}
        windowSize={3}
        keyExtractor={emoji => emoji.text}
        keyboardShouldPersistTaps="always"
        renderItem={({ item }) => (
          <EmojiButton
            emoji={item}
            width={width / columnCount}
            onShowSkinTones={setHeldEmoji}
          />
        )}
      />
      <View style={[styles.footer, { borderColor: colors.divider }]}>
        <Touchable
          aria-label="Letters"
          onPress={() => keyboard.closeEmojiPicker()}
          style={[styles.centered, styles.lettersButton]}
        >
          <AppText weight="semibold" allowFontScaling={false}>
            ABC
          </AppText>
        </Touchable>
        <IconButton
          icon={Search}
          label="Search emoji"
          color="foreground"
          onPress={openSearch}
        />
        <ScrollView
          horizontal
          role="tablist"
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          style={[styles.tabs, { borderColor: colors.divider }]}
        >
          {CATEGORIES.map(({ name, label, icon }) => {
            const isSelected = name === groupName;
            return (
              <Touchable
                key={name}
                role="tab"
                aria-label={label}
                aria-selected={isSelected}
                onPress={() => setGroupName(name)}
                style={styles.centered}
              >
                <View
                  style={[
                    styles.centered,
                    styles.tabDisc,
                    isSelected && { backgroundColor: colors.primaryTint },
                  ]}
                >
                  <Icon
                    icon={icon}
                    color={isSelected ? 'primary' : 'foregroundMuted'}
                  />
                </View>
              </Touchable>
            );
          })}
        </ScrollView>
        <IconButton
          icon={Delete}
          label="Backspace"
          color="foreground"
          onPress={() => keyboard.typing.activateKey({ type: 'backspace' })}
        />
      </View>
      {heldEmoji && (
        <SkinTonePicker emoji={heldEmoji} onClose={() => setHeldEmoji(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tabs: {
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderRightWidth: StyleSheet.hairlineWidth,
  },
  centered: { alignItems: 'center', justifyContent: 'center' },
  lettersButton: { width: 58 },
  tabDisc: { width: 36, height: 36, borderRadius: radii.pill },
});
