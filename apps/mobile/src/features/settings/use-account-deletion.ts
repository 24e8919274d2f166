import { useState } from 'react';
import { deleteAccount } from '../../api/account-api';
import { getErrorCode } from '../../api/api-error';
import { getErrorMessage } from '../../api/error-messages';
import { useUserScope } from '../../app/user-scope';
import { useAuthStore } from '../auth/auth-context';

const FAILURE_MESSAGES = {
  offline: 'Deleting your account needs a connection.',
  unauthorized: 'Sign in again, then delete it.',
};

interface AccountDeletion {
  isDeleting: boolean;
  /** Asks the user, deletes the account on the server, and only then erases its data from this phone. */
  confirmDeletion: () => Promise<void>;
}

export function useAccountDeletion(): AccountDeletion {
  const { api, services } = useUserScope();
  const authStore = useAuthStore();
  const [isDeleting, setIsDeleting] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await services.dialogs.confirmAction({
      title: 'Delete your account?',
      message: "Your scripts, takes and auditions can't be recovered. This doesn't cancel a subscription.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    const { credentials, rejectToken } = authStore.getState();
    if (!isConfirmed || credentials === null) return;

    setIsDeleting(true);
    try {
      await deleteAccount(api);
      rejectToken(credentials.token, 'account_deleted');
    } catch (error) {
      // An earlier request or another phone deleted the account, and `api` has already rejected the token.
      if (getErrorCode(error) === 'account_deleted') return;
      setIsDeleting(false);
      services.dialogs.showMessage({
        title: "Couldn't delete your account",
        message: `${getErrorMessage(error, FAILURE_MESSAGES)} Nothing was removed from this phone.`,
      });
    }
  }

  return { isDeleting, confirmDeletion };
}
