import { EMAIL_CODE_RESEND_INTERVAL_SEC } from '@rehearsal-reader/contracts';
import { useState, type ReactElement } from 'react';
import { createApiClient } from '../../api/api-client';
import { requestEmailCode } from '../../api/auth-api';
import { getErrorMessage } from '../../api/error-messages';
import { useServices } from '../../app/services-context';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { CODE_REQUEST_MESSAGES } from './sign-in-messages';
import { useCountdown } from './use-countdown';

export function ResendCodeButton({ email, onSent }: { email: string; onSent: () => void }): ReactElement {
  const services = useServices();
  const { remainingSec, restartCountdown } = useCountdown(EMAIL_CODE_RESEND_INTERVAL_SEC);
  const [isSending, setIsSending] = useState(false);

  async function resendCode(): Promise<void> {
    setIsSending(true);
    try {
      await requestEmailCode(createApiClient(services), email);
      restartCountdown();
      onSent();
    } catch (error) {
      services.dialogs.showMessage({ title: 'No code sent', message: getErrorMessage(error, CODE_REQUEST_MESSAGES) });
    }
    setIsSending(false);
  }

  if (remainingSec > 0) {
    return (
      <AppText variant="caption" color="mutedText">
        No email? Check your spam folder, or send a new code in {remainingSec} s.
      </AppText>
    );
  }
  return <Button label="Send a new code" variant="secondary" onPress={() => void resendCode()} isBusy={isSending} />;
}
