import type { CoverageStatus, MissingFact, OutletCoverage } from '@elsesaid/domain';
import { formatCount } from '../../format/formatCount';
import { formatMoment } from '../../format/formatTime';
import type { ColorName } from '../../theme/theme';
import type { IconName } from '../ui/Icon';

export const COVERAGE_STATUSES: CoverageStatus[] = ['reported', 'omitted', 'predatesFact', 'unverified'];

export const STATUS_APPEARANCE: Record<CoverageStatus, { label: string; color: ColorName; icon: IconName }> = {
  reported: { label: 'Reported', color: 'success', icon: 'checkmark-circle' },
  omitted: { label: 'Left out', color: 'warning', icon: 'close-circle' },
  predatesFact: { label: 'Published earlier', color: 'secondary', icon: 'time-outline' },
  unverified: { label: 'Not checked', color: 'secondary', icon: 'help-circle-outline' },
};

const UNVERIFIED_EXPLANATIONS = {
  partialText: 'We could read only the opening of this article.',
  opinion: 'This is an opinion piece, so we don’t expect every fact in it.',
  unsure: 'We couldn’t tell for certain whether this article says it.',
};

export function getCoverageWithStatus(fact: MissingFact, status: CoverageStatus): OutletCoverage[] {
  return fact.coverage.filter((coverage) => coverage.status === status);
}

/** The grounds for a status, for when there is no passage to show. */
export function explainCoverage(coverage: OutletCoverage, now: number): string {
  switch (coverage.status) {
    case 'reported':
      return 'Open the article to read it in context.';
    case 'omitted':
      return `Not found in the full text (${formatCount(coverage.wordCount, 'word')}), as read ${formatMoment(coverage.readAt, now)}.`;
    case 'predatesFact':
      return `Published ${formatMoment(coverage.publishedAt, now)}, before anyone had reported this.`;
    case 'unverified':
      return UNVERIFIED_EXPLANATIONS[coverage.reason];
  }
}
