import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { filterLanguages } from '../../../components/ai/filterLanguages';
import { GroupedRow } from '../../../components/ui/GroupedRow';
import { RadioRow } from '../../../components/ui/RadioRow';
import {
  LANGUAGE_OPTIONS,
  type LanguageOption,
} from '../../../constants/languages';
import { spacing } from '../../../constants/layout';
import { useDeviceSettings } from '../../../hooks/useDeviceSettings';
import { TextBuffer } from '../../input/TextBuffer';
import { useBufferText } from '../../panelState';
import { PanelFrame } from './PanelFrame';
import { PanelHeader } from './PanelHeader';
import { PanelStatus } from './PanelStatus';
import { SearchInput } from './SearchInput';

const MAX_RECENT_LANGUAGE_COUNT = 4;

interface Props {
  value: string;
  /** Listed above the languages. */
  leadingOptions?: readonly LanguageOption[];
  onSelect: (value: string) => void;
  onBack: () => void;
}

function sortRecentFirst(recentValues: string[]): LanguageOption[] {
  const recentOptions = recentValues.flatMap(value =>
    LANGUAGE_OPTIONS.filter(option => option.value === value),
  );
  return [...new Set([...recentOptions, ...LANGUAGE_OPTIONS])];
}

export function LanguagePicker({
  value,
  leadingOptions = [],
  onSelect,
  onBack,
}: Props): ReactNode {
  const { settings, updateSettings } = useDeviceSettings();
  const [queryBuffer] = useState(() => new TextBuffer());
  const options = filterLanguages(
    [
      ...leadingOptions,
      ...sortRecentFirst([value, ...settings.recentLanguages]),
    ],
    useBufferText(queryBuffer),
  );

  function selectOption(option: LanguageOption): void {
    if (!leadingOptions.includes(option)) {
      const values = new Set([option.value, ...settings.recentLanguages]);
      updateSettings({
        recentLanguages: [...values].slice(0, MAX_RECENT_LANGUAGE_COUNT),
      });
    }
    onSelect(option.value);
  }

  return (
    <PanelFrame
      header={
        <PanelHeader onBack={onBack}>
          <SearchInput buffer={queryBuffer} label="Search languages" />
        </PanelHeader>
      }
    >
      {options.length === 0 ? (
        <PanelStatus icon={SearchX} title="No such language" />
      ) : (
        <FlatList
          role="radiogroup"
          aria-label="Language"
          keyboardShouldPersistTaps="always"
          data={options}
          keyExtractor={option => option.value}
          renderItem={({ item, index }) => (
            <GroupedRow
              isFirst={index === 0}
              isLast={index === options.length - 1}
            >
              <RadioRow
                label={item.label}
                description={
                  item.nativeLabel === item.label ? undefined : item.nativeLabel
                }
                isSelected={item.value === value}
                onPress={() => selectOption(item)}
              />
            </GroupedRow>
          )}
          style={styles.list}
        />
      )}
    </PanelFrame>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: spacing.sm },
});
