import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.dirname(__dirname);

/** Returns the standard output. Throws when the exit code is not 0. */
function runNodeScript(scriptPath: string, args: string[], workingDirectory: string): string {
  return execFileSync(process.execPath, [scriptPath, ...args], {
    cwd: workingDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
}

export function runExpoCli(args: string[], projectDirectory: string): void {
  runNodeScript(require.resolve('expo/bin/cli'), args, projectDirectory);
}

export function runAutolinking<Result>(args: string[], projectDirectory: string): Result {
  const scriptPath = require.resolve('expo/bin/autolinking');
  return JSON.parse(runNodeScript(scriptPath, [...args, '--json'], projectDirectory));
}
