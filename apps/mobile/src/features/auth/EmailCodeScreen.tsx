import { zodResolver } from '@hookform/resolvers/zod';
import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MIN, emailCodeVerificationSchema } from '@rehearsal-reader/contracts';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { createApiClient } from '../../api/api-client';
import { verifyEmailCode } from '../../api/auth-api';
import { getErrorMessage } from '../../api/error-messages';
import { useServices } from '../../app/services-context';
import { useSaveGuard } from '../../app/use-save-guard';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { Screen } from '../../ui/Screen';
import { SPACING, TYPOGRAPHY } from '../../ui/theme';
import { useAuthStore } from './auth-context';
import { ResendCodeButton } from './ResendCodeButton';
import { CODE_REQUEST_MESSAGES, CODE_VERIFICATION_MESSAGES } from './sign-in-messages';
import type { SignInScreenProps } from './sign-in-routes';

export function EmailCodeScreen({ route }: SignInScreenProps<'EmailCode'>): ReactElement {
  const { email, isRateLimited } = route.params;
  const services = useServices();
  const authStore = useAuthStore();
  const guardSave = useSaveGuard();
  const [notice, setNotice] = useState(isRateLimited ? CODE_REQUEST_MESSAGES.rate_limited : null);
  const { control, handleSubmit, setError, resetField, formState } = useForm({
    resolver: zodResolver(emailCodeVerificationSchema),
    defaultValues: { email, code: '' },
  });

  const submitCode = handleSubmit(async (verification) => {
    try {
      const credentials = await verifyEmailCode(createApiClient(services), verification);
      guardSave(() => authStore.getState().completeSignIn(credentials));
    } catch (error) {
      setError('code', { message: getErrorMessage(error, CODE_VERIFICATION_MESSAGES) });
    }
  });

  function handleCodeResent(): void {
    resetField('code');
    setNotice('We sent a new code. Earlier ones no longer work.');
  }

  return (
    <Screen footer={<Button label="Sign in" onPress={() => void submitCode()} isBusy={formState.isSubmitting} />}>
      <AppText>
        Enter the {EMAIL_CODE_LENGTH}-digit code sent to <AppText variant="headline">{email}</AppText>. It works for{' '}
        {EMAIL_CODE_LIFETIME_MIN} minutes.
      </AppText>
      <FormTextField
        control={control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => void submitCode()}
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
