import type { Framing } from '@elsesaid/domain';

/**
 * Comma-separated lower-case phrases, in which `/` separates the alternatives for one word.
 * No phrase may name a person, a party or a political side, so that swapping them never changes a label.
 */
export interface PhraseLists {
  framing: Framing;
  /** Loaded in almost any headline. */
  strong: string;
  /** Also used in plain reporting, so loaded only beside a second phrase or in commentary. */
  weak: string;
}
