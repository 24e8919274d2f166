import { zodResolver } from '@hookform/resolvers/zod';
import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MIN, emailCodeVerificationSchema } from '@rehearsal-reader/contracts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { createApiClient } from '../../api/api-client';
import { verifyEmailCode } from '../../api/auth-api';
import { getErrorMessage } from '../../api/error-messages';
import { useServices } from '../../app/services-context';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { Screen } from '../../ui/Screen';
import { useAuthStore } from './auth-context';
import type { SignInScreenProps } from './sign-in-routes';

export function EmailCodeScreen({ route }: SignInScreenProps<'EmailCode'>): ReactElement {
  const { email } = route.params;
  const services = useServices();
  const authStore = useAuthStore();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(emailCodeVerificationSchema),
    defaultValues: { email, code: '' },
  });

  const submitCode = handleSubmit(async (verification) => {
    try {
      authStore.getState().completeSignIn(await verifyEmailCode(createApiClient(services), verification));
    } catch (error) {
      setError('code', { message: getErrorMessage(error) });
    }
  });

  return (
    <Screen footer={<Button label="Sign in" onPress={() => void submitCode()} isBusy={formState.isSubmitting} />}>
      <AppText>
        We sent a {EMAIL_CODE_LENGTH}-digit code to {email}. It works for {EMAIL_CODE_LIFETIME_MIN} minutes.
      </AppText>
      <FormTextField
        control={control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => void submitCode()}
      />
    </Screen>
  );
}
