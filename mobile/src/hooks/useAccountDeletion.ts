import { useMutation } from '@tanstack/react-query';
import { deleteAccount } from '../api/account';
import { isOfflineError } from '../api/apiError';
import { signOut } from '../store/sessionStore';
import { showToast } from '../store/toastStore';

function describeFailure(error: Error): string {
  return isOfflineError(error)
    ? 'Couldn’t reach us to delete your account. Check your connection and try again.'
    : 'Couldn’t delete your account. Try again in a moment.';
}

export function useAccountDeletion() {
  const { mutate, isPending, error } = useMutation({
    async mutationFn(confirmation: string) {
      await deleteAccount(confirmation);
      await signOut();
      showToast({ message: 'Your account has been deleted' });
    },
  });
  return { deleteAccount: mutate, isDeleting: isPending, errorMessage: error && describeFailure(error) };
}
