import { useBottomSheet } from '@gorhom/bottom-sheet';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { RadioRow } from '../ui/RadioRow';
import { Sheet } from './Sheet';

interface PickerOption<Value> extends Omit<
  ComponentProps<typeof RadioRow>,
  'isSelected' | 'onPress'
> {
  value: Value;
}

interface ListProps<Value> {
  title: string;
  options: readonly PickerOption<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

type Props<Value> = ListProps<Value> &
  Pick<
    ComponentProps<typeof Sheet>,
    'onClose' | 'toolbar' | 'isFullHeight' | 'children'
  >;

export function PickerSheet<Value extends string | null>({
  onClose,
  toolbar,
  isFullHeight,
  children,
  ...listProps
}: Props<Value>): ReactNode {
  return (
    <Sheet
      title={listProps.title}
      closeLabel="Done"
      toolbar={toolbar}
      isFullHeight={isFullHeight}
      onClose={onClose}
    >
      <OptionList {...listProps} />
      {children}
    </Sheet>
  );
}

function OptionList<Value extends string | null>({
  title,
  options,
  value,
  onSelect,
}: ListProps<Value>): ReactNode {
  const { forceClose } = useBottomSheet();
  return (
    <View role="radiogroup" aria-label={title}>
      {options.map(
        ({ value: optionValue, label, description, icon, depth }) => (
          <RadioRow
            key={optionValue ?? ''}
            label={label}
            description={description}
            icon={icon}
            depth={depth}
            isSelected={optionValue === value}
            onPress={() => {
              onSelect(optionValue);
              forceClose();
            }}
          />
        ),
      )}
    </View>
  );
}
