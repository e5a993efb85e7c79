import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import {
  LANGUAGE_OPTIONS,
  type LanguageOption,
} from '../../constants/languages';
import { SearchField } from '../forms/SearchField';
import { PickerSheet } from '../sheets/PickerSheet';
import { StatusView } from '../ui/StatusView';
import { filterLanguages } from './filterLanguages';

interface Props {
  value: string;
  /** Listed above the languages. */
  leadingOptions?: readonly LanguageOption[];
  onSelect: (language: string) => void;
  onClose: () => void;
}

export function LanguagePicker({
  leadingOptions = [],
  ...pickerProps
}: Props): ReactNode {
  const [query, setQuery] = useState('');
  const [initialValue] = useState(pickerProps.value);
  const languages = [
    ...leadingOptions,
    ...LANGUAGE_OPTIONS.filter(({ value }) => value === initialValue),
    ...LANGUAGE_OPTIONS.filter(({ value }) => value !== initialValue),
  ];
  const options = filterLanguages(languages, query).map(
    ({ value, label, nativeLabel }) => ({
      value,
      label,
      description: nativeLabel === label ? undefined : nativeLabel,
    }),
  );
  return (
    <PickerSheet
      title="Output language"
      options={options}
      isFullHeight
      toolbar={
        <SearchField
          label="Search languages"
          value={query}
          onChangeText={setQuery}
        />
      }
      {...pickerProps}
    >
      {options.length === 0 && (
        <StatusView icon={SearchX} title="No languages found" />
      )}
    </PickerSheet>
  );
}
