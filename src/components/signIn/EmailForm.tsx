import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useSession } from '../../hooks/useSession';
import { useSignIn } from '../../hooks/useSignIn';
import { TextField } from '../forms/TextField';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

export function EmailForm(): ReactNode {
  const signIn = useSignIn();
  const { account } = useSession();
  const [email, setEmail] = useState(signIn.email || (account?.email ?? ''));

  function requestLink(): void {
    if (!signIn.isSending) {
      // The system keyboard could cover the error under the field.
      Keyboard.dismiss();
      signIn.requestLink(email);
    }
  }

  return (
    <>
      <AppText role="heading" size="display" weight="bold">
        Sign in to Replydeck
      </AppText>
      <AppText color="foregroundMuted">
        Your team’s replies, one tap away in every app. Use your work email.
      </AppText>
      {signIn.infoMessage !== null && (
        <Notice message={signIn.infoMessage} severity="info" />
      )}
      <TextField
        label="Work email"
        icon={Mail}
        placeholder="name@company.com"
        value={email}
        errorMessage={signIn.errorMessage}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={setEmail}
        onSubmitEditing={requestLink}
      />
      <Button
        label="Send sign-in link"
        isLoading={signIn.isSending}
        onPress={requestLink}
      />
    </>
  );
}
