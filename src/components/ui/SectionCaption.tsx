import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/layout';
import { AppText } from './AppText';

interface Props {
  children: string;
}

export const SectionCaption = memo(function SectionCaption({
  children,
}: Props) {
  return (
    <AppText
      role="heading"
      size="caption"
      weight="semibold"
      color="foregroundMuted"
      style={styles.caption}
    >
      {children}
    </AppText>
  );
});

const styles = StyleSheet.create({
  caption: {
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
});
