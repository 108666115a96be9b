import assert from 'node:assert/strict';

import { runAutolinking } from '../expoCommands';

interface ExpoModule {
  packageName: string;
  /** Android only. */
  projects?: { sourceDir: string }[];
}

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } | null } }>;
}

type AutolinkingPlatform = 'apple' | 'android';

function listExpoModules(projectDirectory: string, platform: AutolinkingPlatform): ExpoModule[] {
  const args = ['resolve', '--platform', platform];
  return runAutolinking<{ modules: ExpoModule[] }>(args, projectDirectory).modules;
}

export function assertModulesLinked(
  projectDirectory: string,
  platform: AutolinkingPlatform,
  expectedNames: string[]
): void {
  const linkedNames = listExpoModules(projectDirectory, platform).map(module => module.packageName);
  for (const name of expectedNames) {
    assert.ok(linkedNames.includes(name), `Autolinking for ${platform} does not find ${name}`);
  }
}

/** Returns the Gradle project directory of each linked Expo module and React Native library. */
export function listAndroidLibraryDirectories(projectDirectory: string): string[] {
  const args = ['react-native-config', '--platform', 'android'];
  const { dependencies } = runAutolinking<ReactNativeConfig>(args, projectDirectory);

  return [
    ...listExpoModules(projectDirectory, 'android').flatMap(module => module.projects ?? []),
    ...Object.values(dependencies).flatMap(dependency => dependency.platforms.android ?? []),
  ].map(project => project.sourceDir);
}
