import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { unzipSync, zipSync } from 'fflate';

import { createBackup } from '@/services/backup/createBackup';
import { stageBackup } from '@/services/backup/readBackup';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { commitImport } from '@/services/import/commitImport';
import { stageImport } from '@/services/import/stageImport';
import { createPackage } from '@/services/packages/createPackage';
import type { PickedFile } from '@/types/files';
import type { ReportProgress, TaskProgress } from '@/types/task';

import type { TestDevice } from './createTestDevice';

type FileContent = Uint8Array | string;

export const ignoreProgress: ReportProgress = async () => undefined;

/** Returns a progress reporter that behaves as if Cancel was pressed before `cancelledStage`. */
export function cancelAtStage(cancelledStage: TaskProgress['stage']): ReportProgress {
  return async ({ stage }) => {
    if (stage === cancelledStage) throw new Error('Task cancelled');
  };
}

function encodeContent(content: FileContent) {
  return new Uint8Array(Buffer.from(content));
}

export function readFixture(fileName: 'package-v1.zip' | 'backup-v1.zip') {
  return encodeContent(readFileSync(join(__dirname, '../fixtures', fileName)));
}

export function buildZip(contentByPath: Record<string, FileContent>) {
  const entries = Object.entries(contentByPath);
  return zipSync(Object.fromEntries(entries.map(([path, value]) => [path, encodeContent(value)])));
}

export function readManifestText(archive: Uint8Array) {
  return Buffer.from(unzipSync(archive)['manifest.json']!).toString();
}

/** Returns a copy of `archive` whose manifest has `value` at `path`, for example `saves.0.url`. */
export function setManifestValue(archive: Uint8Array, path: string, value: unknown) {
  const manifest = JSON.parse(readManifestText(archive));
  const keys = path.split('.');
  const parent = keys.slice(0, -1).reduce((node, key) => node[key], manifest);
  parent[keys.at(-1)!] = value;
  return buildZip({ ...unzipSync(archive), 'manifest.json': JSON.stringify(manifest) });
}

/** Makes `content` the file that the device's document picker returns. */
export function setPickedFile(device: TestDevice, content: FileContent, name = 'Download') {
  const bytes = encodeContent(content);
  const uri = `content://downloads/${randomUUID()}`;
  const file: PickedFile = { uri, name, mime: null, bytes: bytes.length };
  device.fileSystem.files.set(uri, bytes);
  device.pickers.pickedFiles = [file];
  return file;
}

export async function createPackageBytes(device: TestDevice, saves: { id: string }[]) {
  const request = { saveIds: saves.map(save => save.id), groupName: 'Saves' };
  const { uri } = await createPackage(device, request, ignoreProgress);
  return device.fileSystem.readBytes(uri);
}

export async function createBackupBytes(device: TestDevice) {
  const { uri } = await createBackup(device, 'Backup', ignoreProgress);
  return device.fileSystem.readBytes(uri);
}

export function stageImportContent(device: TestDevice, content: FileContent) {
  return stageImport(device, setPickedFile(device, content), 'Shared moment', ignoreProgress);
}

export function stageBackupContent(device: TestDevice, content: FileContent) {
  return stageBackup(device, setPickedFile(device, content), ignoreProgress);
}

export async function importContent(
  device: TestDevice,
  content: FileContent,
  choice: 'merge' | 'keepBoth' = 'merge'
) {
  const stagedImport = await stageImportContent(device, content);
  const duplicatesToMerge = choice === 'merge' ? stagedImport.duplicates : [];
  return commitImport(device, { stagedImport, duplicatesToMerge }, ignoreProgress);
}

export async function restoreContent(device: TestDevice, content: FileContent) {
  return restoreBackup(device, await stageBackupContent(device, content), ignoreProgress);
}

export function listStagedFiles({ fileSystem }: TestDevice) {
  return fileSystem.listFileUris(fileSystem.cacheDirectory);
}
