import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MIN } from '@rehearsal-reader/contracts';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';
import { SPACING, TYPOGRAPHY } from '../../ui/theme';
import { ResendCodeButton } from './ResendCodeButton';
import { CODE_REQUEST_MESSAGES } from './sign-in-messages';
import type { SignInScreenProps } from './sign-in-routes';
import { useCodeForm } from './use-code-form';

export function EmailCodeScreen({ route }: SignInScreenProps<'EmailCode'>): ReactElement {
  const { email, isRateLimited } = route.params;
  const { code, errorMessage, isSubmitting, changeCode, submitCode } = useCodeForm(email);
  const [notice, setNotice] = useState(isRateLimited ? CODE_REQUEST_MESSAGES.rate_limited : null);

  function handleCodeResent(): void {
    changeCode('');
    setNotice('We sent a new code. Earlier ones no longer work.');
  }

  return (
    <Screen footer={<Button label="Sign in" onPress={submitCode} isBusy={isSubmitting} />}>
      <AppText>
        Enter the {EMAIL_CODE_LENGTH}-digit code sent to <AppText variant="headline">{email}</AppText>. It works for{' '}
        {EMAIL_CODE_LIFETIME_MIN} minutes.
      </AppText>
      <TextField
        label="Code"
        value={code}
        onChangeText={changeCode}
        errorMessage={errorMessage}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submitCode}
        style={styles.codeInput}
      />
      {notice !== null && <Banner message={notice} />}
      <ResendCodeButton email={email} onSent={handleCodeResent} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  codeInput: { fontSize: TYPOGRAPHY.title.fontSize, letterSpacing: SPACING.sm, fontVariant: ['tabular-nums'] },
});
