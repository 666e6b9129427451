import { RefreshCw } from 'lucide-react';
import { TOAST_ON_ERROR } from '../../hooks/useChange';
import { useRetryAnalysis } from '../../hooks/useStories';
import { Button, type ButtonProps } from '../ui/Button';

type RetryButtonProps = Pick<ButtonProps, 'variant'> & { storyId: string; isAnalysisDue: boolean };

export function RetryButton({ storyId, isAnalysisDue, variant }: RetryButtonProps) {
  const retryAnalysis = useRetryAnalysis(storyId);
  const isBusy = isAnalysisDue || retryAnalysis.isPending;
  return (
    <Button
      variant={variant}
      isSmall
      icon={RefreshCw}
      isBusy={isBusy}
      onClick={() => retryAnalysis.mutate(undefined, TOAST_ON_ERROR)}
    >
      {isBusy ? 'Analysing…' : 'Retry analysis'}
    </Button>
  );
}
