import type { OpenEvent } from './activity';
import type { SaveSummary } from './save';
import type { Moment } from './saveChildren';

/** An open event with the rows that it refers to. */
export interface HistoryEntry extends Pick<OpenEvent, 'id' | 'openedAt'> {
  save: SaveSummary;
  /** Null when the source was opened without a moment, or the moment has been deleted. */
  moment: Moment | null;
}
