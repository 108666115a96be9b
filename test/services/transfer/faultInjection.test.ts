import { startServices } from '@/services/startup/startServices';
import { createTestDevice, type TestDevice } from '@test/support/createTestDevice';
import { snapshotVault } from '@test/support/snapshotVault';
import { insertTestSave } from '@test/support/testRows';
import {
  createBackupBytes,
  importContent,
  listStagedFiles,
  readFixture,
  restoreContent,
} from '@test/support/transferFiles';

const FILE_METHOD_NAMES = [
  'getFileSize',
  'getFreeBytes',
  'readBytes',
  'readText',
  'writeText',
  'copyFile',
  'moveFile',
  'deleteFile',
  'deleteDirectory',
];

const OPERATIONS = {
  import: (device: TestDevice) => importContent(device, readFixture('package-v1.zip')),
  restore: (device: TestDevice) => restoreContent(device, readFixture('backup-v1.zip')),
  backup: createBackupBytes,
};

const FAULT_MODES = {
  'one step fails': (stepIndex: number, faultIndex: number) => stepIndex === faultIndex,
  'the process dies': (stepIndex: number, faultIndex: number) => stepIndex >= faultIndex,
};

let initialBackup: Uint8Array;

beforeAll(async () => {
  const device = await createTestDevice();
  await insertTestSave(device, { attachments: [{ name: 'own.jpg' }] });
  // The package has this link and this attachment, so its import both adds and skips a file.
  await insertTestSave(device, {
    url: 'https://youtu.be/aB3dE_f-9Xk',
    attachments: [{ name: 'chords.txt', bytes: 8 }],
  });
  initialBackup = await createBackupBytes(device);
});

/** Ids and time are deterministic, so that every completed run gives the same rows. */
async function createInitialDevice() {
  const device = await createTestDevice();
  await restoreContent(device, initialBackup);
  let idCount = 0;
  device.generateId = () => `id-${idCount++}`;
  device.clock.getTime = () => 0;
  return device;
}

function interceptMethods(target: object, methodNames: string[], beforeCall: () => void) {
  for (const name of methodNames) {
    const method = Reflect.get(target, name);
    Reflect.set(target, name, async (...parameters: unknown[]) => {
      beforeCall();
      return method(...parameters);
    });
  }
}

/** Runs `operation` with faults at the file, zip and SQL steps that `isFaulty` selects, and restarts. */
async function runWithFaults(
  operation: (device: TestDevice) => Promise<unknown>,
  isFaulty: (stepIndex: number) => boolean
) {
  const device = await createInitialDevice();
  const connection = await device.sqlDriver.openConnection();
  let stepCount = 0;
  let isRestarted = false;
  const runStep = () => {
    if (!isRestarted && isFaulty(stepCount++)) throw new Error('Injected fault');
  };
  interceptMethods(device.fileSystem, FILE_METHOD_NAMES, runStep);
  interceptMethods(device.zipArchiver, Object.keys(device.zipArchiver), runStep);
  interceptMethods(connection, Object.keys(connection), runStep);

  const [{ status }] = await Promise.allSettled([operation(device)]);

  isRestarted = true;
  // The end of a process rolls back its open transaction, if it has one.
  await Promise.allSettled([connection.execute('ROLLBACK')]);
  await startServices(device);
  const vault = await snapshotVault(device);
  return {
    isCompleted: status === 'fulfilled',
    stepCount,
    vault,
    stagedFiles: listStagedFiles(device),
  };
}

describe.each(Object.entries(OPERATIONS))('%s', (_, operation) => {
  test.each(Object.entries(FAULT_MODES))(
    'leaves the old vault if it rejects and the new one if it resolves, wherever %s',
    async (_, isFaulty) => {
      const oldVault = await snapshotVault(await createInitialDevice());
      const faultlessRun = await runWithFaults(operation, () => false);
      expect(faultlessRun.isCompleted).toBe(true);
      expect(faultlessRun.stepCount).toBeGreaterThan(30);

      for (let faultIndex = 0; faultIndex < faultlessRun.stepCount; faultIndex += 1) {
        const run = await runWithFaults(operation, stepIndex => isFaulty(stepIndex, faultIndex));

        const expectedVault = run.isCompleted ? faultlessRun.vault : oldVault;
        expect({ faultIndex, vault: run.vault }).toEqual({ faultIndex, vault: expectedVault });
        expect(run.stagedFiles).toEqual([]);
      }
    }
  );
});
