import { formatISO } from 'date-fns/formatISO';

import { listSaveAggregates } from '@/database/saveAggregateRepository';
import { listSaveIds } from '@/database/saveSummaryRepository';
import { listTopics } from '@/database/topicRepository';
import type { Services } from '@/services/Services';
import { buildOutputUri } from '@/services/transfer/buildOutputUri';
import { describeOutputFile } from '@/services/transfer/describeOutputFile';
import { assertFreeSpace } from '@/services/transfer/limitChecks';
import { processSaveBatches } from '@/services/transfer/processSaveBatches';
import { ALL_SAVES_FILTER } from '@/types/saveFilter';
import type { SqlExecutor } from '@/types/sql';
import type { ReportProgress } from '@/types/task';
import type { OutputFile } from '@/types/transfer';

import { createCsvWriter } from './createCsvWriter';
import { createHtmlWriter } from './createHtmlWriter';
import { createMarkdownWriter } from './createMarkdownWriter';
import type { ExportFormat, ExportLocale, ExportWriter } from './exportTypes';

const WRITER_FACTORIES: Record<ExportFormat, (locale: ExportLocale) => ExportWriter> = {
  markdown: createMarkdownWriter,
  csv: createCsvWriter,
  html: createHtmlWriter,
};

/** `all` includes archived saves. */
export type ExportSelection = readonly string[] | 'all';

interface ExportRequest {
  saveIds: ExportSelection;
  format: ExportFormat;
  locale: ExportLocale;
}

/** Returns the ids newest first, whatever the order in which they were selected. */
async function listSortedIds(executor: SqlExecutor, saveIds: ExportSelection): Promise<string[]> {
  const allIds = await listSaveIds(executor, ALL_SAVES_FILTER);
  if (saveIds === 'all') return allIds;

  const selectedIds = new Set(saveIds);
  return allIds.filter(id => selectedIds.has(id));
}

async function writeSaves(
  transaction: SqlExecutor,
  saveIds: ExportSelection,
  writer: ExportWriter,
  reportProgress: ReportProgress
): Promise<void> {
  const sortedIds = await listSortedIds(transaction, saveIds);
  const topicsById = new Map((await listTopics(transaction)).map(topic => [topic.id, topic]));

  await processSaveBatches(sortedIds, reportProgress, async batchIds => {
    for (const save of await listSaveAggregates(transaction, batchIds)) {
      const topicNames = save.topicIds
        .flatMap(topicId => topicsById.get(topicId) ?? [])
        .sort((first, second) => first.position - second.position)
        .map(topic => topic.name);
      writer.addSave({ ...save, topicNames });
    }
  });
}

/** Writes the saves to a file in the staging directory. */
export async function exportSaves(
  services: Services,
  { saveIds, format, locale }: ExportRequest,
  reportProgress: ReportProgress
): Promise<OutputFile> {
  const { database, clock, fileSystem } = services;
  const writer = WRITER_FACTORIES[format](locale);
  await database.runInTransaction(transaction =>
    writeSaves(transaction, saveIds, writer, reportProgress)
  );

  await reportProgress({ stage: 'archive', completedCount: 0, totalCount: 0 });
  const text = writer.getText();
  // The length is a lower bound of the UTF-8 size.
  await assertFreeSpace(services, text.length);

  const date = formatISO(clock.getTime(), { representation: 'date' });
  const readableName = `${locale.t('exporting.documentTitle')} ${date}`;
  const outputUri = buildOutputUri(services, readableName, writer.extension);
  await fileSystem.writeText(outputUri, text);
  return describeOutputFile(services, outputUri, writer.mime);
}
