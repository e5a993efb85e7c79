import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET, spacing } from '../../constants/layout';
import { AppText, MaxFontScaleContext } from '../ui/AppText';
import { Divider } from '../ui/Divider';
import { IconButton } from '../ui/IconButton';

const TEXT_BUTTON_WIDTH = 76;
/** The title shares its line with the buttons. */
const MAX_FONT_SCALE = 1.3;

type Props = { title: string; trailing?: ReactNode } & (
  { onBack: () => void } | { leading: ReactNode }
);

export function AppBar(props: Props): ReactNode {
  // Both sides are equally wide, which centers the title.
  const minWidth = 'leading' in props ? TEXT_BUTTON_WIDTH : MIN_TOUCH_TARGET;
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      <View style={styles.bar}>
        <View style={{ minWidth }}>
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
          style={styles.title}
        >
          {props.title}
        </AppText>
        <View style={[styles.trailing, { minWidth }]}>{props.trailing}</View>
      </View>
      <Divider />
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1, textAlign: 'center' },
  trailing: { alignItems: 'flex-end' },
});
