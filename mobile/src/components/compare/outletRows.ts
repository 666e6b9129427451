import {
  type Comparison,
  type Framing,
  FRAMINGS,
  type HeadlineEdit,
  type OutletFrame,
  type OutletHeadline,
  type TextRange,
} from '@elsesaid/domain';
import type { LinkedOutlet } from '../evidence/outletDirectory';

export interface OutletRow {
  outlet: LinkedOutlet;
  headline: string;
  publishedAt: number;
  edits: HeadlineEdit[];
  /** Null when the analysis did not judge `headline`. */
  framing: Framing | null;
  highlights: TextRange[];
  /** Says why `framing` is null, unless the whole story has no analysis. */
  unlabelledReason: string | null;
  frame: OutletFrame | null;
}

function buildOutletRow(current: OutletHeadline, frame: OutletFrame | null, hasAnalysis: boolean): OutletRow {
  // The analysis may have read another of the outlet's articles, and the row then shows that one.
  const article = frame && frame.articleUrl !== current.articleUrl ? { ...frame, edits: [] } : current;
  const row = {
    outlet: { id: current.outletId, name: current.outlet, articleUrl: article.articleUrl },
    headline: article.headline,
    publishedAt: article.publishedAt,
    edits: article.edits,
    frame,
  };
  if (frame?.headline === article.headline) {
    return { ...row, framing: frame.framing, highlights: frame.framingHighlights, unlabelledReason: null };
  }
  const reason = frame ? 'Edited since analysis' : 'Not analysed yet';
  return { ...row, framing: null, highlights: [], unlabelledReason: hasAnalysis ? reason : null };
}

function getRowGroup({ framing }: OutletRow): number {
  if (framing === null) return 2;
  return framing === 'neutral' ? 1 : 0;
}

/** One row per outlet: loaded headlines, then neutral ones, then unlabelled ones, each group earliest first. */
export function buildOutletRows({ headlines, analysis }: Comparison): OutletRow[] {
  const frames = new Map(analysis?.frames.map((frame) => [frame.outletId, frame]));
  return headlines
    .map((headline) => buildOutletRow(headline, frames.get(headline.outletId) ?? null, analysis !== null))
    .sort((first, second) => getRowGroup(first) - getRowGroup(second) || first.publishedAt - second.publishedAt);
}

/** Leaves out the framings that no row has. */
export function countFramings(rows: OutletRow[]): { framing: Framing; count: number }[] {
  return FRAMINGS.map((framing) => ({ framing, count: rows.filter((row) => row.framing === framing).length })).filter(
    ({ count }) => count > 0,
  );
}
