export interface VaultCounts {
  /** Includes archived saves. */
  saveCount: number;
  archivedSaveCount: number;
  topicCount: number;
  tryListCount: number;
  activeTryListCount: number;
}
