// Columns carry the entities' property names, so rows need no renaming. Every foreign key is
// indexed: without that, each cascading delete scans the whole child table.
const INITIAL_SCHEMA = `
  CREATE TABLE save (
    -- Explicit, because VACUUM may renumber an implicit rowid and saveSearch refers to it.
    searchRowId INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    sourceKind TEXT NOT NULL,
    contentType TEXT NOT NULL,
    purpose TEXT,
    favourite INTEGER NOT NULL,
    viewStatus TEXT NOT NULL,
    archived INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    url TEXT NOT NULL,
    normalizedUrl TEXT NOT NULL,
    resolvedNormalizedUrl TEXT,
    originalTitle TEXT,
    creator TEXT,
    imageUrl TEXT,
    personalTitle TEXT,
    -- Long text comes last, so reading the other columns never follows overflow pages.
    takeaway TEXT NOT NULL,
    note TEXT NOT NULL
  ) STRICT;
  -- Also holds the filter columns, so that a filter rejects a save without reading its row.
  CREATE INDEX saveByCreatedAt
    ON save (archived, createdAt, id, sourceKind, contentType, purpose, favourite, viewStatus);
  CREATE INDEX saveByNormalizedUrl ON save (normalizedUrl);
  CREATE INDEX saveByResolvedNormalizedUrl ON save (resolvedNormalizedUrl);

  CREATE TABLE checklistItem (
    id TEXT PRIMARY KEY,
    saveId TEXT NOT NULL REFERENCES save (id) ON DELETE CASCADE,
    text TEXT NOT NULL,
    done INTEGER NOT NULL,
    position INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX checklistItemBySave ON checklistItem (saveId, position);

  CREATE TABLE moment (
    id TEXT PRIMARY KEY,
    saveId TEXT NOT NULL REFERENCES save (id) ON DELETE CASCADE,
    label TEXT NOT NULL,
    seconds INTEGER NOT NULL CHECK (seconds >= 0),
    fromLink INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX momentBySave ON moment (saveId, seconds);

  CREATE TABLE attachment (
    id TEXT PRIMARY KEY,
    saveId TEXT NOT NULL REFERENCES save (id) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    localPath TEXT NOT NULL UNIQUE,
    mime TEXT NOT NULL,
    bytes INTEGER NOT NULL,
    name TEXT NOT NULL
  ) STRICT;
  CREATE INDEX attachmentBySave ON attachment (saveId);

  CREATE TABLE relatedLink (
    id TEXT PRIMARY KEY,
    saveId TEXT NOT NULL REFERENCES save (id) ON DELETE CASCADE,
    url TEXT NOT NULL,
    label TEXT
  ) STRICT;
  CREATE INDEX relatedLinkBySave ON relatedLink (saveId);

  CREATE TABLE topic (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    -- buildTopicKey(name). COLLATE NOCASE would fold ASCII only.
    nameKey TEXT NOT NULL UNIQUE,
    position INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE saveTopic (
    saveId TEXT NOT NULL REFERENCES save (id) ON DELETE CASCADE,
    topicId TEXT NOT NULL REFERENCES topic (id) ON DELETE CASCADE,
    PRIMARY KEY (saveId, topicId)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX saveTopicByTopic ON saveTopic (topicId, saveId);

  CREATE TABLE tryList (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    status TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    resultNote TEXT NOT NULL
  ) STRICT;

  CREATE TABLE tryEntry (
    id TEXT PRIMARY KEY,
    tryListId TEXT NOT NULL REFERENCES tryList (id) ON DELETE CASCADE,
    saveId TEXT NOT NULL REFERENCES save (id) ON DELETE CASCADE,
    outcome TEXT NOT NULL,
    position INTEGER NOT NULL,
    resultNote TEXT NOT NULL,
    UNIQUE (tryListId, saveId)
  ) STRICT;
  CREATE INDEX tryEntryBySave ON tryEntry (saveId);

  CREATE TABLE openEvent (
    id TEXT PRIMARY KEY,
    saveId TEXT NOT NULL REFERENCES save (id) ON DELETE CASCADE,
    momentId TEXT REFERENCES moment (id) ON DELETE SET NULL,
    openedAt INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX openEventBySave ON openEvent (saveId);
  CREATE INDEX openEventByMoment ON openEvent (momentId);

  CREATE TABLE recentSearch (
    text TEXT PRIMARY KEY,
    usedAt INTEGER NOT NULL
  ) STRICT;

  -- One row for each save, with rowid = save.searchRowId, written by reindexSaves.
  CREATE VIRTUAL TABLE saveSearch USING fts5 (
    title, note, takeaway, checklist, moments, topics, source, results, titleInitials, bodyInitials,
    tokenize = 'trigram remove_diacritics 1',
    -- Column sizes serve only bm25, which is not used.
    columnsize = 0
  );
`;

/** Entry N upgrades `PRAGMA user_version` N to N + 1. A released entry is never edited. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];
