import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { LANGUAGE_OPTIONS } from '../../constants/languages';
import { SearchField } from '../forms/SearchField';
import { PickerSheet } from '../sheets/PickerSheet';
import { StatusView } from '../ui/StatusView';
import { filterLanguages } from './filterLanguages';

interface Props {
  value: string;
  onSelect: (language: string) => void;
  onClose: () => void;
}

export function LanguagePicker(props: Props): ReactNode {
  const [query, setQuery] = useState('');
  const [initialValue] = useState(props.value);
  const languages = filterLanguages(LANGUAGE_OPTIONS, query);
  const options = [
    ...languages.filter(({ value }) => value === initialValue),
    ...languages.filter(({ value }) => value !== initialValue),
  ].map(({ value, label, nativeLabel }) => ({
    value,
    label,
    description: nativeLabel === label ? undefined : nativeLabel,
  }));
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
      {...props}
    >
      {options.length === 0 && (
        <StatusView icon={SearchX} title="No languages found" />
      )}
    </PickerSheet>
  );
}
