import { zodResolver } from '@hookform/resolvers/zod';
import { EMAIL_CODE_LENGTH, emailCodeVerificationSchema } from '@rehearsal-reader/contracts';
import { useController, useForm } from 'react-hook-form';
import { createApiClient } from '../../api/api-client';
import { getErrorCode } from '../../api/api-error';
import { verifyEmailCode } from '../../api/auth-api';
import { getErrorMessage } from '../../api/error-messages';
import { useServices } from '../../app/services-context';
import { useSaveGuard } from '../../app/use-save-guard';
import { useAuthStore } from './auth-context';
import { CODE_VERIFICATION_MESSAGES } from './sign-in-messages';

interface CodeForm {
  code: string;
  errorMessage: string | undefined;
  isSubmitting: boolean;
  /** Keeps only the digits of `text`, and submits them when there are `EMAIL_CODE_LENGTH`. */
  changeCode: (text: string) => void;
  submitCode: () => void;
}

export function useCodeForm(email: string): CodeForm {
  const services = useServices();
  const authStore = useAuthStore();
  const guardSave = useSaveGuard();
  const { control, handleSubmit, setValue, setError, clearErrors, formState } = useForm({
    resolver: zodResolver(emailCodeVerificationSchema),
    defaultValues: { email, code: '' },
  });
  const { field, fieldState } = useController({ control, name: 'code' });
  const { isSubmitting } = formState;

  const verifyCode = handleSubmit(async (verification) => {
    try {
      const credentials = await verifyEmailCode(createApiClient(services), verification);
      guardSave(() => authStore.getState().completeSignIn(credentials));
    } catch (error) {
      // Autofill inserts at the cursor, so the next code needs an empty field.
      if (getErrorCode(error) === 'code_incorrect') setValue('code', '');
      setError('code', { message: getErrorMessage(error, CODE_VERIFICATION_MESSAGES) });
    }
  });

  function submitCode(): void {
    // Each request uses one of the code's limited attempts.
    if (!isSubmitting) void verifyCode();
  }

  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, '');
    setValue('code', digits);
    clearErrors('code');
    if (digits.length === EMAIL_CODE_LENGTH) submitCode();
  }

  return { code: field.value, errorMessage: fieldState.error?.message, isSubmitting, changeCode, submitCode };
}
