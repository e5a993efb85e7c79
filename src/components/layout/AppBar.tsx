import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET, spacing } from '../../constants/layout';
import { AppText } from '../ui/AppText';
import { Divider } from '../ui/Divider';
import { IconButton } from '../ui/IconButton';

type Props = { title: string; trailing?: ReactNode } & (
  { onBack: () => void } | { leading: ReactNode }
);

export function AppBar(props: Props): ReactNode {
  return (
    <View>
      <View style={styles.bar}>
        <View style={styles.leading}>
          {'leading' in props ? (
            props.leading
          ) : (
            <IconButton
              icon={ChevronLeft}
              label="Back"
              color="foreground"
              onPress={props.onBack}
            />
          )}
        </View>
        <AppText
          role="heading"
          size="heading"
          weight="semibold"
          numberOfLines={1}
          style={styles.title}
        >
          {props.title}
        </AppText>
        <View style={styles.trailing}>{props.trailing}</View>
      </View>
      <Divider />
    </View>
  );
}

const side = { flexGrow: 1, minWidth: MIN_TOUCH_TARGET };

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: spacing.xs,
  },
  leading: { ...side, alignItems: 'flex-start' },
  title: { flexShrink: 1 },
  trailing: { ...side, alignItems: 'flex-end' },
});
