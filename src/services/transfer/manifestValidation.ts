import { z } from 'zod';

import { ROW_BATCH_SIZE } from '@/database/rows';
import type { ReportProgress } from '@/types/task';
import { splitIntoBatches } from '@/utils/collections/splitIntoBatches';

import { TransferError } from './TransferError';

export function parseManifestValue<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;

  const message = 'A value of the manifest does not match its schema';
  throw new TransferError('unreadable', message, { cause: result.error });
}

/** Validates the array `rows` in batches, so that it can be cancelled and stops at the first fault. */
export async function parseManifestRows<Row>(
  rowSchema: z.ZodType<Row>,
  rows: unknown,
  reportProgress: ReportProgress
): Promise<Row[]> {
  const unvalidatedRows = parseManifestValue(z.array(z.unknown()), rows);
  const parsedRows: Row[] = [];
  for (const batch of splitIntoBatches(unvalidatedRows, ROW_BATCH_SIZE)) {
    await reportProgress({ stage: 'verification', completedCount: 0, totalCount: 0 });
    parsedRows.push(...batch.map(row => parseManifestValue(rowSchema, row)));
  }
  return parsedRows;
}

/** Throws if two of `rows` have the same values in all of `fieldNames`. */
export function assertUnique<Row>(rows: readonly Row[], ...fieldNames: (keyof Row)[]): void {
  const keys = new Set(rows.map(row => JSON.stringify(fieldNames.map(name => row[name]))));
  if (keys.size === rows.length) return;
  throw new TransferError('unreadable', `(${fieldNames.join(', ')}) is not unique`);
}

/** Throws unless `fieldName` is null or one of `keys` in each of `rows`. */
export function assertReferences<FieldName extends string>(
  rows: readonly Record<NoInfer<FieldName>, string | null>[],
  fieldName: FieldName,
  keys: ReadonlySet<string>
): void {
  for (const row of rows) {
    const reference = row[fieldName];
    if (reference === null || keys.has(reference)) continue;
    throw new TransferError('unreadable', `${fieldName} ${reference} refers to nothing`);
  }
}
