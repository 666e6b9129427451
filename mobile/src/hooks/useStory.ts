import type { ProblemReportInput } from '@elsesaid/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { hasErrorCode, isOfflineError } from '../api/apiError';
import { reportProblem } from '../api/stories';
import { queryClient } from '../store/queryClient';
import { COMPARISON_QUERY_KEY, getStoryOutletsQuery, getStoryQuery } from './storyQueries';

export function useStory(storyId: string) {
  return useQuery(getStoryQuery(storyId));
}

export function useStoryOutlets(storyId: string) {
  return useQuery(getStoryOutletsQuery(storyId));
}

/** Fetches again whatever the open screens show of a story. */
export function refreshOpenStory(): Promise<unknown> {
  const queryKeys = [['story'], ['storyOutlets'], COMPARISON_QUERY_KEY];
  return Promise.all(queryKeys.map((queryKey) => queryClient.refetchQueries({ queryKey, type: 'active' })));
}

function describeReportError(error: Error): string {
  if (isOfflineError(error)) return 'You seem to be offline. Your report is still here to send later.';
  if (hasErrorCode(error, 'resource-exhausted')) return 'You’ve sent several reports already. Try again later.';
  return 'Couldn’t send your report. Try again in a moment.';
}

export function useReportProblem(onSent: () => void) {
  const { mutate, isPending, error } = useMutation({ mutationFn: reportProblem, onSuccess: onSent });
  return {
    sendReport: (report: ProblemReportInput) => mutate(report),
    isSending: isPending,
    errorMessage: error && describeReportError(error),
  };
}
