import { useMutation, useQueryClient } from '@tanstack/react-query';
import toast from 'react-hot-toast/headless';
import { describeError } from '../errors/describeError';

/** Options of `mutate` for a control that has no form or dialog in which to show a failure. */
export const TOAST_ON_ERROR = { onError: (error: Error) => void toast.error(describeError(error)) };

/**
 * A mutation that stays pending until the page shows its effect. A failure refetches too, because its usual cause is
 * another editor's change.
 */
export function useChange<Result, Input = void>(sendChange: (input: Input) => Promise<Result>, successMessage: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendChange,
    onSuccess: async () => {
      await queryClient.invalidateQueries();
      toast.success(successMessage);
    },
    onError: () => void queryClient.invalidateQueries(),
  });
}
