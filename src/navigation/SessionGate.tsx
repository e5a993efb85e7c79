import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { SheetHost } from '../components/layout/SheetHost';
import { LinkConfirmationSheet } from '../components/signIn/LinkConfirmationSheet';
import { useSession } from '../hooks/useSession';
import { useSignIn } from '../hooks/useSignIn';
import { RecoveryScreen } from '../screens/RecoveryScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { AppStack } from './AppStack';
import { useAppLinks } from './useAppLinks';

/** Shows Sign-in or the stack. Mount it once the session is restored. */
export function SessionGate(): ReactNode {
  const { status, account } = useSession();
  const { confirmation, confirmLink, cancel } = useSignIn();
  // Outside the error boundary, so that a recovery does not replay the launch URL.
  const { linkedRouteName, clearLinkedRoute } = useAppLinks();
  const isSignedIn = status === 'signedIn';

  return (
    <ErrorBoundary FallbackComponent={RecoveryScreen}>
      <SheetHost
        sheet={
          confirmation && (
            <LinkConfirmationSheet
              {...confirmation}
              onConfirm={confirmLink}
              onCancel={cancel}
            />
          )
        }
      >
        {/* An expired session only hides the stack, so an open form keeps its text. */}
        {account && (
          <View style={isSignedIn ? styles.visible : styles.hidden}>
            <AppStack
              key={account.userId}
              linkedRouteName={linkedRouteName}
              onLinkOpened={clearLinkedRoute}
            />
          </View>
        )}
        {!isSignedIn && <SignInScreen />}
      </SheetHost>
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: 'none' },
});
