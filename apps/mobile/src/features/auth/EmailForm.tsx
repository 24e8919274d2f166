import { zodResolver } from '@hookform/resolvers/zod';
import { emailCodeRequestSchema } from '@rehearsal-reader/contracts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { createApiClient } from '../../api/api-client';
import { getErrorCode } from '../../api/api-error';
import { requestEmailCode } from '../../api/auth-api';
import { getErrorMessage } from '../../api/error-messages';
import { useServices } from '../../app/services-context';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { CODE_REQUEST_MESSAGES } from './sign-in-messages';
import type { SignInParamList } from './sign-in-routes';

interface EmailFormProps {
  onCodeRequested: (request: SignInParamList['EmailCode']) => void;
}

export function EmailForm({ onCodeRequested }: EmailFormProps): ReactElement {
  const services = useServices();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(emailCodeRequestSchema),
    defaultValues: { email: '' },
  });

  const requestCode = handleSubmit(async ({ email }) => {
    try {
      await requestEmailCode(createApiClient(services), email);
      onCodeRequested({ email, isRateLimited: false });
    } catch (error) {
      if (getErrorCode(error) === 'rate_limited') onCodeRequested({ email, isRateLimited: true });
      else setError('email', { message: getErrorMessage(error, CODE_REQUEST_MESSAGES) });
    }
  });

  function submitEmail(): void {
    if (!formState.isSubmitting) void requestCode();
  }

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label="Email"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submitEmail}
      />
      <Button label="Email me a code" onPress={submitEmail} isBusy={formState.isSubmitting} />
    </>
  );
}
