import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import type { TextBuffer } from '../../input/TextBuffer';
import { PanelInput } from '../../PanelInput';
import { useBufferText } from '../../panelState';

interface Props {
  buffer: TextBuffer;
  label: string;
}

/** Fills the rest of a `PanelHeader`. */
export function SearchInput({ buffer, label }: Props): ReactNode {
  const hasText = useBufferText(buffer) !== '';
  return (
    <PanelInput
      buffer={buffer}
      label={label}
      placeholder={label}
      capitalization="none"
      enterAction="search"
      leading={<Icon icon={Search} />}
      trailing={
        hasText && (
          <IconButton
            icon={X}
            size="md"
            label="Clear search"
            onPress={() => buffer.setText('')}
          />
        )
      }
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { flex: 1 },
});
