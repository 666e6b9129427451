import type { Analysis, Comparison, FigureDifference, MissingFact } from '@elsesaid/domain';
import { formatCount } from '../../format/formatCount';
import type { CompareSection } from '../../navigation/routes';
import { buildOutletRows, type OutletRow } from './outletRows';

/** One row of Compare's list. */
export type CompareItem = { key: string; section: CompareSection } & (
  | { type: 'framingSummary'; rows: OutletRow[] }
  | { type: 'outlet'; row: OutletRow }
  | { type: 'missingContextHeading' | 'figuresHeading' }
  | { type: 'fact'; fact: MissingFact }
  | { type: 'figure'; figure: FigureDifference }
  | { type: 'note'; analysis: Analysis }
  | { type: 'noFindings'; title: string; message: string }
);

/** Says what was checked, so that finding nothing never reads as a clean bill for text that was not read. */
function explainNoFacts(analysis: Analysis, readOutletId: string | null): { title: string; message: string } {
  const readFrame = analysis.frames.find((frame) => frame.outletId === readOutletId);
  if (!readFrame) {
    const fullTextCount = analysis.frames.filter((frame) => frame.readDepth === 'full').length;
    return {
      title: 'No missing facts found',
      message: `We say a fact was left out only when we’ve read the whole report. We could read ${fullTextCount} of ${formatCount(analysis.frames.length, 'report')} in full.`,
    };
  }
  const uncheckedCount = analysis.missingFacts.filter((fact) =>
    fact.coverage.some(({ outletId, status }) => outletId === readOutletId && status !== 'reported'),
  ).length;
  return {
    title: `Nothing found for ${readFrame.outlet}`,
    message:
      uncheckedCount === 0
        ? 'It reported every fact on this list.'
        : `For ${formatCount(uncheckedCount, 'fact')} on this list, it either published earlier or we couldn’t check.`,
  };
}

function buildMissingContextItems(analysis: Analysis, readOutletId: string | null): CompareItem[] {
  const section = 'missingContext';
  const facts = analysis.missingFacts.filter((fact) => readOutletId === null || fact.omittedBy.includes(readOutletId));
  const heading: CompareItem = { key: section, section, type: 'missingContextHeading' };
  if (facts.length === 0) {
    return [heading, { key: 'noFacts', section, type: 'noFindings', ...explainNoFacts(analysis, readOutletId) }];
  }
  return [heading, ...facts.map((fact): CompareItem => ({ key: `fact:${fact.id}`, section, type: 'fact', fact }))];
}

function buildFigureItems({ figures }: Analysis): CompareItem[] {
  const section = 'figures';
  const heading: CompareItem = { key: section, section, type: 'figuresHeading' };
  if (figures.length === 0) {
    const message = 'We list a figure when outlets give different values for the same thing.';
    return [heading, { key: 'noFigures', section, type: 'noFindings', title: 'No differing figures found', message }];
  }
  return [
    heading,
    ...figures.map((figure, index): CompareItem => ({ key: `figure:${index}`, section, type: 'figure', figure })),
  ];
}

/** `readOutletId` limits the missing facts to those that one outlet left out. */
export function buildCompareItems(comparison: Comparison, readOutletId: string | null): CompareItem[] {
  const section = 'outlets';
  const rows = buildOutletRows(comparison);
  const outletItems = rows.map((row): CompareItem => ({
    key: `outlet:${row.outlet.id}`,
    section,
    type: 'outlet',
    row,
  }));
  if (!comparison.analysis) return outletItems;
  return [
    { key: section, section, type: 'framingSummary', rows },
    ...outletItems,
    ...buildMissingContextItems(comparison.analysis, readOutletId),
    ...buildFigureItems(comparison.analysis),
    // An item, because FlashList does not count a footer's height when it scrolls to an index.
    { key: 'note', section: 'figures', type: 'note', analysis: comparison.analysis },
  ];
}
