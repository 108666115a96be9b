import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { DomUtils } from 'htmlparser2';

import { assertModulesLinked } from './autolinking';
import { findElements, readXmlFile, type XmlDocument } from './xml';

const EXPECTED_PERMISSION_KEYS = [
  'NSCameraUsageDescription',
  // expo-dev-client adds this key, and a build phase that removes it from release builds.
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const ENTITLEMENTS_PATHS = [
  'Knackmark/Knackmark.entitlements',
  'KnackmarkShare/ShareExtension.entitlements',
];

function findKeys(plist: XmlDocument, substring: string): Set<string> {
  const keys = findElements(plist, 'key').map(DomUtils.textContent);
  return new Set(keys.filter(key => key.includes(substring)));
}

function getStringArray(plist: XmlDocument, key: string): string[] {
  const valueElements = findElements(plist, 'key')
    .filter(element => DomUtils.textContent(element) === key)
    .flatMap(element => DomUtils.nextElementSibling(element) ?? []);
  return findElements(valueElements, 'string').map(DomUtils.textContent);
}

function checkShareExtension(iosDirectory: string): void {
  const xcodeProjectPath = path.join(iosDirectory, 'Knackmark.xcodeproj/project.pbxproj');
  assert.ok(
    readFileSync(xcodeProjectPath, 'utf8').includes('com.apple.product-type.app-extension'),
    'No app-extension target exists; iosShareExtensionName must differ from the app name'
  );

  const infoPlist = readXmlFile(
    path.join(iosDirectory, 'KnackmarkShare/ShareExtension-Info.plist')
  );
  assert.deepEqual(
    findKeys(infoPlist, 'NSExtensionActivationSupports'),
    new Set([
      'NSExtensionActivationSupportsText',
      'NSExtensionActivationSupportsWebURLWithMaxCount',
    ])
  );

  for (const entitlementsPath of ENTITLEMENTS_PATHS) {
    const entitlements = readXmlFile(path.join(iosDirectory, entitlementsPath));
    const appGroups = getStringArray(entitlements, 'com.apple.security.application-groups');
    assert.deepEqual(appGroups, ['group.app.knackmark']);
  }
}

export function checkIosProject(projectDirectory: string, expectedSchemes: string[]): void {
  const iosDirectory = path.join(projectDirectory, 'ios');
  const infoPlist = readXmlFile(path.join(iosDirectory, 'Knackmark/Info.plist'));
  const querySchemes = getStringArray(infoPlist, 'LSApplicationQueriesSchemes');

  checkShareExtension(iosDirectory);
  assert.deepEqual(findKeys(infoPlist, 'UsageDescription'), new Set(EXPECTED_PERMISSION_KEYS));
  assert.deepEqual(new Set(querySchemes), new Set(expectedSchemes));
  assertModulesLinked(projectDirectory, 'apple', ['store-billing']);
}
