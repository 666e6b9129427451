import type { Analysis, AnalysisFlag, FramingCorrection, MissingFact, OutletFrame, Story } from '@elsesaid/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { getCollection } from '../getCollection';

/** Editors' decisions. They are applied whenever the analysis is read, so a later run cannot undo them. */
export interface AnalysisCorrections {
  /** Every wording of each withdrawn fact, since a later run may state it in another outlet's words. */
  withdrawnFactTexts: string[];
  withdrawnQuotes: string[];
  framingByOutletId: Record<string, FramingCorrection>;
}

/** `analyses/{storyId}` */
export interface AnalysisRecord {
  /** An `Analysis` as JSON, since Firestore stores no nested arrays; null before the first run and while flagged. */
  analysisJson: string | null;
  flag: AnalysisFlag | null;
  corrections: AnalysisCorrections;
  /** What the last finished run read. */
  articleIds: string[];
  sourceCount: number;
  /** True from when a run is requested until one finishes. */
  isDue: boolean;
  /** Only the run that holds the current number may store its result. */
  runNumber: number;
  leaseExpiresAt: number;
}

export const EMPTY_ANALYSIS_RECORD: AnalysisRecord = {
  analysisJson: null,
  flag: null,
  corrections: { withdrawnFactTexts: [], withdrawnQuotes: [], framingByOutletId: {} },
  articleIds: [],
  sourceCount: 0,
  isDue: false,
  runNumber: 0,
  leaseExpiresAt: 0,
};

export const getAnalysisRecords = (firestore: Firestore) => getCollection<AnalysisRecord>(firestore, 'analyses');

/** The status of a story that is not hidden. */
export function getStoryStatus(record: Pick<AnalysisRecord, 'flag' | 'analysisJson'> | undefined): Story['status'] {
  if (record?.flag) return 'flagged';
  return record?.analysisJson ? 'analysed' : 'clustering';
}

export function listFactTexts({ fact, coverage }: MissingFact): string[] {
  return [
    fact,
    ...coverage.flatMap((entry) => (entry.status === 'reported' && entry.passage ? [entry.passage.text] : [])),
  ];
}

function applyFramingCorrection(frame: OutletFrame, { framing, phrase }: FramingCorrection): OutletFrame {
  const start = frame.headline.indexOf(phrase);
  // The outlet may have edited the phrase out of its headline since.
  if (framing === 'neutral' || start === -1) return { ...frame, framing: 'neutral', framingHighlights: [] };
  return { ...frame, framing, framingHighlights: [{ start, end: start + phrase.length }] };
}

function correctFrame(frame: OutletFrame, { withdrawnQuotes, framingByOutletId }: AnalysisCorrections): OutletFrame {
  const correction = framingByOutletId[frame.outletId];
  const labelledFrame = correction ? applyFramingCorrection(frame, correction) : frame;
  const isQuoteWithdrawn = frame.quote !== null && withdrawnQuotes.includes(frame.quote);
  return isQuoteWithdrawn ? { ...labelledFrame, quote: null, speaker: null } : labelledFrame;
}

/** The analysis as readers see it, with the editors' corrections applied. */
export function getCorrectedAnalysis(record: AnalysisRecord | undefined): Analysis | null {
  if (!record?.analysisJson) return null;
  const analysis: Analysis = JSON.parse(record.analysisJson);
  const { corrections } = record;
  const isWithdrawn = (fact: MissingFact) =>
    listFactTexts(fact).some((text) => corrections.withdrawnFactTexts.includes(text));
  return {
    ...analysis,
    missingFacts: analysis.missingFacts.filter((fact) => !isWithdrawn(fact)),
    frames: analysis.frames.map((frame) => correctFrame(frame, corrections)),
  };
}
