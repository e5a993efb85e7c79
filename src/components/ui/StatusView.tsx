import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { useIsWindowShort } from '../layout/useIsWindowShort';
import { AppText } from './AppText';
import { IconDisc } from './IconDisc';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  icon: LucideIcon;
  title: string;
  message?: string;
  isError?: boolean;
  /** Fits a keyboard panel. */
  isCompact?: boolean;
  /** The buttons. */
  children?: ReactNode;
}

/** An empty, offline or error state, centered in the space that it is given. */
export function StatusView({
  icon,
  title,
  message,
  isError = false,
  isCompact = false,
  children,
}: Props): ReactNode {
  const isWindowShort = useIsWindowShort();
  useAnnouncement(title);
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      {!isWindowShort && (
        <IconDisc
          icon={icon}
          size={isCompact ? 'lg' : 'xl'}
          color={isError ? 'error' : 'primary'}
        />
      )}
      <AppText
        role="heading"
        size={isCompact ? 'heading' : 'title'}
        weight="bold"
        style={[styles.text, styles.separated]}
      >
        {title}
      </AppText>
      {message !== undefined && (
        <AppText
          size={isCompact ? 'small' : 'body'}
          color="foregroundMuted"
          style={styles.text}
        >
          {message}
        </AppText>
      )}
      {children ? (
        <View style={[styles.actions, styles.separated]}>{children}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xxl,
  },
  compactContainer: { gap: spacing.xs, paddingVertical: spacing.sm },
  text: { maxWidth: 316, paddingHorizontal: spacing.sm, textAlign: 'center' },
  separated: { marginTop: spacing.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
