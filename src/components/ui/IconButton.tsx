import type { LucideIcon } from 'lucide-react-native';
import { memo, type ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props extends Pick<ComponentProps<typeof Icon>, 'size' | 'color'> {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  /** For a button that shows and hides other controls. */
  isExpanded?: boolean;
}

export const IconButton = memo(function IconButton({
  icon,
  label,
  onPress,
  size = 'lg',
  color,
  isDisabled = false,
  isExpanded,
}: Props) {
  return (
    <Touchable
      aria-label={label}
      aria-expanded={isExpanded}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      <Icon icon={icon} size={size} color={color} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
