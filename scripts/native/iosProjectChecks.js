const assert = require('assert/strict');
const { spawnSync } = require('child_process');
const fs = require('fs');
const path = require('path');
const { describe, it } = require('node:test');

const plist = require('plist');
const { PNG } = require('pngjs');

const app = require('../../app.json');
const {
  APPLICATION_ID,
  IOS_ASSETS,
  hasFile,
  listFiles,
  readText,
  readXml,
  resolvePath,
} = require('./projectFiles');
const { readXcodeTarget } = require('./xcodeProject');

// The icon library's pod copies this font into the bundle.
const ICON_FONT = 'MaterialDesignIcons.ttf';

const readImageSet = name => {
  const directory = `${IOS_ASSETS}/${name}`;
  const { images } = JSON.parse(readText(`${directory}/Contents.json`));
  return images.map(image => ({
    ...image,
    png: PNG.sync.read(
      fs.readFileSync(resolvePath(`${directory}/${image.filename}`)),
    ),
  }));
};

const runApiUrlPhase = apiUrl =>
  spawnSync(resolvePath('ios/scripts/check-api-url.sh'), {
    env: { CONFIGURATION: 'Release', COATBOOK_API_URL: apiUrl },
  });

describe('iOS project', () => {
  const target = readXcodeTarget();
  const info = plist.parse(readText('ios/Coatbook/Info.plist'));

  it('has the bundle identifier', () => {
    assert.deepEqual(target.listSettingValues('PRODUCT_BUNDLE_IDENTIFIER'), [
      APPLICATION_ID,
    ]);
  });

  it('has the version in app.json', () => {
    assert.deepEqual(target.listSettingValues('MARKETING_VERSION'), [
      app.version,
    ]);
  });

  it('has the display name in app.json', () => {
    assert.equal(info.CFBundleDisplayName, app.displayName);
  });

  it('starts the component that index.js registers', () => {
    assert.match(
      readText('ios/Coatbook/SceneDelegate.swift'),
      new RegExp(`withModuleName: "${app.name}"`),
    );
  });

  it('compiles exactly the Swift files in ios/Coatbook', () => {
    const swiftPaths = listFiles('ios/Coatbook').filter(filePath =>
      filePath.endsWith('.swift'),
    );

    assert.deepEqual(new Set(target.sourcePaths), new Set(swiftPaths));
  });

  it('references only resources that exist', () => {
    const missingPaths = target.resourcePaths.filter(
      filePath => !hasFile(filePath),
    );

    assert.deepEqual(missingPaths, []);
  });

  it('bundles every file in src/assets', () => {
    const omittedPaths = listFiles('src/assets').filter(
      filePath => !target.resourcePaths.includes(filePath),
    );

    assert.deepEqual(omittedPaths, []);
  });

  it('registers every font', () => {
    const fontNames = listFiles('src/assets/fonts')
      .map(filePath => path.basename(filePath))
      .filter(name => name.endsWith('.ttf'));

    assert.deepEqual(
      new Set(info.UIAppFonts),
      new Set([...fontNames, ICON_FONT]),
    );
  });

  it('has each app icon at its declared size', () => {
    for (const { filename, size, scale, png } of readImageSet(
      'AppIcon.appiconset',
    )) {
      const expectedPx = parseFloat(size) * parseFloat(scale);
      assert.ok(
        png.width === expectedPx && png.height === expectedPx,
        `${filename} is ${png.width}x${png.height}, expected ${expectedPx}x${expectedPx}`,
      );
    }
  });

  it('has no app icon with an alpha channel', () => {
    const rejectedNames = readImageSet('AppIcon.appiconset')
      .filter(({ png }) => png.alpha)
      .map(({ filename }) => filename);

    assert.deepEqual(rejectedNames, []);
  });

  it('has the image that the launch screen shows', () => {
    const storyboard = readXml(
      `ios/Coatbook/${info.UILaunchStoryboardName}.storyboard`,
    );
    const imageName = storyboard
      .getElementsByTagName('imageView')[0]
      .getAttribute('image');

    const scales = readImageSet(`${imageName}.imageset`).map(
      ({ scale }) => scale,
    );

    assert.deepEqual(scales, ['2x', '3x']);
  });

  it('describes only the permissions that the app uses', () => {
    const usageKeys = Object.keys(info).filter(key =>
      key.endsWith('UsageDescription'),
    );

    assert.deepEqual(usageKeys, [
      'NSCameraUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('bundles a privacy manifest that declares no tracking', () => {
    const manifestPath = target.resourcePaths.find(filePath =>
      filePath.endsWith('PrivacyInfo.xcprivacy'),
    );

    assert.ok(manifestPath, 'PrivacyInfo.xcprivacy is not a bundled resource');
    assert.equal(plist.parse(readText(manifestPath)).NSPrivacyTracking, false);
  });

  it('has no transport security exception', () => {
    assert.deepEqual(info.NSAppTransportSecurity, {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  it('fails a release build that has an HTTP API address', () => {
    assert.equal(runApiUrlPhase('http://api.example.com').status, 1);
  });

  it('continues a release build that has an HTTPS API address', () => {
    assert.equal(runApiUrlPhase('https://api.example.com').status, 0);
  });
});
