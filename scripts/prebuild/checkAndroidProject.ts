import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { assertModulesLinked, listAndroidLibraryDirectories } from './autolinking';
import { findElements, listAttributeValues, readXmlFile, type XmlDocument } from './xml';

const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/** Excludes Maven dependencies such as Play Billing, whose manifests only Gradle can fetch. */
function readLibraryManifests(projectDirectory: string): XmlDocument[] {
  return listAndroidLibraryDirectories(projectDirectory)
    .map(libraryDirectory => path.join(libraryDirectory, MANIFEST_PATH))
    .filter(existsSync)
    .map(readXmlFile);
}

/** Returns the permissions that remain after Gradle merges `manifests`. */
function mergePermissions(manifests: XmlDocument[]): Set<string> {
  const elements = manifests.flatMap(manifest => findElements(manifest, 'uses-permission'));
  const removedElements = elements.filter(element => element.attribs['tools:node'] === 'remove');
  const removedNames = listAttributeValues(removedElements, 'android:name');

  return new Set(
    listAttributeValues(elements, 'android:name').filter(name => !removedNames.includes(name))
  );
}

function listSendMimeTypes(manifest: XmlDocument): string[] {
  const sendFilters = findElements(manifest, 'intent-filter').filter(intentFilter => {
    const actions = listAttributeValues(findElements([intentFilter], 'action'), 'android:name');
    return actions.includes('android.intent.action.SEND');
  });
  return listAttributeValues(findElements(sendFilters, 'data'), 'android:mimeType');
}

function listQuerySchemes(manifest: XmlDocument): string[] {
  const queries = findElements(manifest, 'queries');
  return listAttributeValues(findElements(queries, 'data'), 'android:scheme');
}

export function checkAndroidProject(projectDirectory: string, expectedSchemes: string[]): void {
  const manifest = readXmlFile(path.join(projectDirectory, 'android/app', MANIFEST_PATH));
  const permissions = mergePermissions([manifest, ...readLibraryManifests(projectDirectory)]);
  const applications = findElements(manifest, 'application');

  assert.deepEqual(listSendMimeTypes(manifest), ['text/*']);
  assert.deepEqual(permissions, new Set(EXPECTED_PERMISSIONS));
  // Expo's template declares the https query.
  assert.deepEqual(new Set(listQuerySchemes(manifest)), new Set(['https', ...expectedSchemes]));
  assert.deepEqual(listAttributeValues(applications, 'android:allowBackup'), ['false']);
  assertModulesLinked(projectDirectory, 'android', ['store-billing', 'share-retention']);
}
