const assert = require('assert/strict');
const path = require('path');
const { describe, it } = require('node:test');

const app = require('../../app.json');
const {
  APP_MANIFEST,
  listElements,
  listPermissions,
} = require('./androidManifest');
const {
  ANDROID_RESOURCES,
  APPLICATION_ID,
  listFiles,
  readText,
} = require('./projectFiles');

const BUILD_FILE = 'android/app/build.gradle';
const SOURCE_DIRECTORY = `android/app/src/main/java/${APPLICATION_ID.replaceAll(
  '.',
  '/',
)}`;

// Names that start with abc_ belong to AppCompat.
const RESOURCE_REFERENCE = /@[a-z]+\/(?!abc_)\w+/g;

const assertFileContains = (filePath, expectedText) =>
  assert.ok(
    readText(filePath).includes(expectedText),
    `${filePath} does not contain: ${expectedText}`,
  );

const listDefinedResources = filePath => {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  if (type !== 'values') {
    return [`@${type}/${path.parse(filePath).name}`];
  }
  return listElements(filePath, '*').map(
    element => `@${element.tagName}/${element.getAttribute('name')}`,
  );
};

describe('Android project', () => {
  it('has the application ID', () => {
    assertFileContains(BUILD_FILE, `applicationId "${APPLICATION_ID}"`);
  });

  it('keeps its classes in its namespace', () => {
    assertFileContains(BUILD_FILE, `namespace "${APPLICATION_ID}"`);
    for (const sourcePath of listFiles(SOURCE_DIRECTORY)) {
      assertFileContains(sourcePath, `package ${APPLICATION_ID}`);
    }
  });

  it('has the version in app.json', () => {
    assertFileContains(BUILD_FILE, `versionName "${app.version}"`);
  });

  it('has the display name in app.json', () => {
    assertFileContains(
      `${ANDROID_RESOURCES}/values/strings.xml`,
      `"app_name">${app.displayName}<`,
    );
  });

  it('starts the component that index.js registers', () => {
    assertFileContains(
      `${SOURCE_DIRECTORY}/MainActivity.kt`,
      `getMainComponentName(): String = "${app.name}"`,
    );
  });

  it('packages src/assets', () => {
    assertFileContains(BUILD_FILE, 'assets.srcDir "../../src/assets"');
  });

  it('defines every resource that it references', () => {
    const resourcePaths = listFiles(ANDROID_RESOURCES);
    const definedResources = resourcePaths.flatMap(listDefinedResources);

    const missingResources = [APP_MANIFEST, ...resourcePaths]
      .filter(filePath => filePath.endsWith('.xml'))
      .flatMap(filePath => readText(filePath).match(RESOURCE_REFERENCE) ?? [])
      .filter(reference => !definedResources.includes(reference));

    assert.deepEqual(missingResources, []);
  });

  it('requests only the permissions that the app uses', () => {
    const requestedNames = listPermissions(APP_MANIFEST)
      .filter(({ isRemoved }) => !isRemoved)
      .map(({ name }) => name);

    assert.deepEqual(requestedNames, [
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
    ]);
  });

  it('declares queries for calls, texts and email', () => {
    const [queries] = listElements(APP_MANIFEST, 'queries');
    const schemes = Array.from(queries.getElementsByTagName('data'), data =>
      data.getAttribute('android:scheme'),
    );

    assert.deepEqual(schemes, ['tel', 'sms', 'mailto']);
  });

  it('lets the build type decide whether cleartext is allowed', () => {
    assertFileContains(
      APP_MANIFEST,
      'android:usesCleartextTraffic="${usesCleartextTraffic}"',
    );
  });

  it('signs a release with the release key', () => {
    assert.match(
      readText(BUILD_FILE),
      /release \{\s+signingConfig signingConfigs\.release/,
    );
  });
});
