import { randomUUID } from 'node:crypto';

import { insertRows } from '@/database/rows';
import { listSaveAggregates, writeSaveAggregates } from '@/database/saveAggregateRepository';
import { reindexSaves } from '@/database/searchIndex';
import { findOrCreateTopic } from '@/database/topicRepository';
import { getAttachmentUri } from '@/services/attachments/attachmentPaths';
import type { Save, SaveAggregate } from '@/types/save';
import type { Attachment, ChecklistItem, Moment, RelatedLink } from '@/types/saveChildren';
import type { TryEntry, TryList } from '@/types/tryList';
import { parseLink } from '@/utils/links/parseLink';
import { buildSave } from '@/utils/saves/buildSave';

import { TEST_START_TIME, type TestDevice } from './createTestDevice';

interface TestSaveFields extends Partial<Save> {
  moments?: Partial<Moment>[];
  checklistItems?: Partial<ChecklistItem>[];
  attachments?: Partial<Attachment>[];
  relatedLinks?: Partial<RelatedLink>[];
  topicIds?: string[];
}

/** Builds a save in which every field that `fields` omits has a valid default. */
export function buildTestSave(fields: TestSaveFields = {}): SaveAggregate {
  const { id: saveId = randomUUID(), url = `https://example.com/${saveId}` } = fields;
  const { moments = [], checklistItems = [], attachments = [], relatedLinks = [] } = fields;
  const createIds = () => ({ id: randomUUID(), saveId });

  return {
    ...buildSave(parseLink(url), saveId, TEST_START_TIME),
    ...fields,
    moments: moments.map(moment => ({
      ...createIds(),
      label: 'Moment',
      seconds: 60,
      fromLink: false,
      ...moment,
    })),
    checklistItems: checklistItems.map((item, position) => ({
      ...createIds(),
      text: 'Step',
      done: false,
      position,
      ...item,
    })),
    relatedLinks: relatedLinks.map(link => ({
      ...createIds(),
      url: 'https://example.org/related',
      label: null,
      ...link,
    })),
    attachments: attachments.map(attachment => ({
      ...createIds(),
      kind: 'image',
      localPath: `attachments/${randomUUID()}.jpg`,
      mime: 'image/jpeg',
      bytes: 8,
      name: 'photo.jpg',
      ...attachment,
    })),
  };
}

/** Stores a save and its attachment files. A later call makes a newer save. */
export async function insertTestSave(device: TestDevice, fields: TestSaveFields = {}) {
  const save = buildTestSave({ createdAt: device.clock.getTime(), ...fields });
  for (const { localPath, bytes, name } of save.attachments) {
    const content = new Uint8Array(Buffer.alloc(bytes, name));
    device.fileSystem.writeBytes(getAttachmentUri(device.fileSystem, localPath), content);
  }
  await device.database.runInTransaction(transaction => writeSaveAggregates(transaction, [save]));
  return save;
}

export function insertTestTopic(device: TestDevice, name: string) {
  return findOrCreateTopic(device.database, name, randomUUID);
}

export async function insertTestTryList(
  device: TestDevice,
  fields: Partial<TryList> = {},
  entryFields: (Partial<TryEntry> & { saveId: string })[] = []
) {
  const createdAt = device.clock.getTime();
  const tryList: TryList = {
    id: randomUUID(),
    name: 'Practice',
    status: 'Active',
    resultNote: '',
    createdAt,
    ...fields,
  };
  const entries = entryFields.map((entry, position): TryEntry => ({
    id: randomUUID(),
    tryListId: tryList.id,
    outcome: 'Planned',
    resultNote: '',
    position,
    ...entry,
  }));
  await insertRows(device.database, 'tryList', [tryList]);
  await insertRows(device.database, 'tryEntry', entries);
  await reindexSaves(
    device.database,
    entries.map(entry => entry.saveId)
  );
  return { ...tryList, entries };
}

/** Returns every stored save, newest first. */
export async function listStoredSaves({ database }: Pick<TestDevice, 'database'>) {
  const rows = await database.selectAll<{ id: string }>('SELECT id FROM save');
  return listSaveAggregates(
    database,
    rows.map(row => row.id)
  );
}
