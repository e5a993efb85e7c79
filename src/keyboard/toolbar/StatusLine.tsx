import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import LogIn from 'lucide-react-native/icons/log-in';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { useAnnouncement } from '../../components/ui/useAnnouncement';
import { spacing } from '../../constants/layout';
import type { Restriction } from '../input/restrictions';
import { useKeyboard, useKeyboardState } from '../KeyboardContext';
import { STATUS_LINE_HEIGHT } from '../keyboardMetrics';

const NOTICE_DURATION_MS = 4000;

interface Status {
  icon: LucideIcon;
  message: string;
  isNotice?: boolean;
}

const RESTRICTION_STATUSES: Record<Restriction, Status | null> = {
  starting: null,
  private: {
    icon: Lock,
    message: 'Private field: AI, voice and paste are off',
  },
  locked: { icon: Lock, message: 'Unlock your phone to use templates and AI' },
  signedOut: {
    icon: LogIn,
    message: 'Sign in to Replydeck to use templates and AI',
  },
  expired: {
    icon: LogIn,
    message: 'Session expired: sign in to Replydeck again',
  },
};

/** Returns the current notice, or else the reason why actions are off. */
export function useStatus(): Status | null {
  const keyboard = useKeyboard();
  const notice = useKeyboardState(state => state.notice);
  const restriction = useKeyboardState(state => state.restriction);

  useEffect(() => {
    if (notice === null) {
      return undefined;
    }
    const timer = setTimeout(
      () => keyboard.dismissNotice(),
      NOTICE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [keyboard, notice]);

  if (notice !== null) {
    return { icon: Info, message: notice.message, isNotice: true };
  }
  return restriction && RESTRICTION_STATUSES[restriction];
}

export function StatusLine({ icon, message, isNotice }: Status): ReactNode {
  const color = isNotice ? 'warning' : 'foregroundMuted';
  useAnnouncement(isNotice ? message : null);
  return (
    <View accessible role="status" style={styles.line}>
      <Icon icon={icon} size="sm" color={color} />
      <AppText
        size={isNotice ? 'small' : 'caption'}
        color={color}
        numberOfLines={1}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    height: STATUS_LINE_HEIGHT,
    paddingTop: 6,
    paddingHorizontal: spacing.sm,
  },
  message: { flexShrink: 1 },
});
