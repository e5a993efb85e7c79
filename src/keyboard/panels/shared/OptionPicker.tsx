import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListGroup } from '../../../components/ui/ListGroup';
import { RadioRow } from '../../../components/ui/RadioRow';
import type { Option } from '../../../constants/options';
import { PanelFrame } from './PanelFrame';
import { PanelHeader } from './PanelHeader';
import { PanelScrollView } from './PanelScrollView';

interface Props<Value extends string> {
  title: string;
  options: readonly (Option<Value> & {
    description?: string;
    icon?: LucideIcon;
  })[];
  value: Value;
  onSelect: (value: Value) => void;
  onBack: () => void;
}

/** Replaces the panel's content, because a bottom sheet needs an Activity. */
export function OptionPicker<Value extends string>({
  title,
  options,
  value: selectedValue,
  onSelect,
  onBack,
}: Props<Value>): ReactNode {
  return (
    <PanelFrame header={<PanelHeader title={title} onBack={onBack} />}>
      <PanelScrollView>
        <View role="radiogroup" aria-label={title}>
          <ListGroup>
            {options.map(({ value, ...rowProps }) => (
              <RadioRow
                key={value}
                {...rowProps}
                isSelected={value === selectedValue}
                onPress={() => onSelect(value)}
              />
            ))}
          </ListGroup>
        </View>
      </PanelScrollView>
    </PanelFrame>
  );
}
