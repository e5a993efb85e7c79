import MessageSquareReply from 'lucide-react-native/icons/message-square-reply';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { ActivityIndicator, BackHandler, StyleSheet, View } from 'react-native';
import { ScreenLayout } from '../components/layout/ScreenLayout';
import { ScrollContent } from '../components/layout/ScrollContent';
import { useBackHandler } from '../components/layout/useBackHandler';
import { useIsWindowShort } from '../components/layout/useIsWindowShort';
import { EmailForm } from '../components/signIn/EmailForm';
import { LinkSentView } from '../components/signIn/LinkSentView';
import { AppText } from '../components/ui/AppText';
import { Icon } from '../components/ui/Icon';
import { useAnnouncement } from '../components/ui/useAnnouncement';
import { radii, spacing } from '../constants/layout';
import { useSignIn } from '../hooks/useSignIn';
import { useTheme } from '../theme/ThemeContext';

const LOGO_SIZE = 64;
const VERIFYING_TITLE = 'Signing you in…';

export function SignInScreen(): ReactNode {
  const { colors } = useTheme();
  const { step, cancel } = useSignIn();
  const isWindowShort = useIsWindowShort();
  // After a session expires, Back would otherwise pop the hidden stack.
  useBackHandler(() =>
    step === 'linkSent' ? cancel() : BackHandler.exitApp(),
  );
  return (
    <ScreenLayout>
      <ScrollContent contentContainerStyle={styles.content}>
        <View style={styles.topSpacer} />
        {!isWindowShort && (
          <View style={[styles.logo, { backgroundColor: colors.primary }]}>
            <Icon icon={MessageSquareReply} size="xl" color="onPrimary" />
          </View>
        )}
        {(step === 'email' || step === 'confirming') && <EmailForm />}
        {step === 'linkSent' && <LinkSentView />}
        {step === 'verifying' && <VerifyingView />}
        <View style={styles.bottomSpacer} />
        <View style={styles.privacyNote}>
          <Icon icon={ShieldCheck} />
          <AppText size="small" color="foregroundMuted" style={styles.note}>
            Nothing you type leaves your phone until you ask for it.
          </AppText>
        </View>
      </ScrollContent>
    </ScreenLayout>
  );
}

function VerifyingView(): ReactNode {
  const { colors } = useTheme();
  useAnnouncement(VERIFYING_TITLE);
  return (
    <>
      <AppText role="heading" size="display" weight="bold">
        {VERIFYING_TITLE}
      </AppText>
      <ActivityIndicator
        aria-hidden
        size="large"
        color={colors.primary}
        style={styles.spinner}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, maxWidth: 480, paddingHorizontal: spacing.xxl },
  topSpacer: { flexGrow: 1, maxHeight: 64 },
  bottomSpacer: { flexGrow: 2 },
  logo: {
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.xl,
  },
  spinner: { alignSelf: 'flex-start' },
  privacyNote: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  note: { flex: 1 },
});
