import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSignIn } from '../../hooks/useSignIn';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { useAnnouncement } from '../ui/useAnnouncement';

const TITLE = 'Check your email';

export function LinkSentView(): ReactNode {
  const { email, isSending, errorMessage, requestLink, cancel } = useSignIn();
  const [hasResent, setHasResent] = useState(false);
  useAnnouncement(TITLE);
  return (
    <>
      <AppText role="heading" size="display" weight="bold">
        {TITLE}
      </AppText>
      <AppText color="foregroundMuted">
        We sent a sign-in link to <AppText weight="semibold">{email}</AppText>.
        Open it on this phone within 15 minutes.
      </AppText>
      {errorMessage !== null && <Notice message={errorMessage} />}
      {errorMessage === null && hasResent && !isSending && (
        <Notice message="A new link is on its way" severity="info" />
      )}
      <View>
        <Button
          label="Resend link"
          variant="tinted"
          isLoading={isSending}
          onPress={() => {
            setHasResent(true);
            requestLink(email);
          }}
        />
        <Button
          label="Use another email"
          variant="mutedText"
          onPress={cancel}
        />
      </View>
    </>
  );
}
