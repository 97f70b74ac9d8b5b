const assert = require('assert/strict');
const path = require('path');
const { describe, it } = require('node:test');

const { dependencies } = require('../../package.json');
const { APP_MANIFEST, listPermissions } = require('./androidManifest');
const { createOutputDirectory, runReactNativeCli } = require('./commands');
const { hasFile, listFiles, readText } = require('./projectFiles');

const NATIVE_PACKAGES = Object.keys(dependencies).filter(name =>
  hasFile(`node_modules/${name}/android/build.gradle`),
);

const listCodegenNames = () =>
  NATIVE_PACKAGES.map(name =>
    JSON.parse(readText(`node_modules/${name}/package.json`)),
  )
    .filter(({ codegenConfig }) => codegenConfig)
    .map(({ codegenConfig }) => codegenConfig.name);

describe('Native libraries', () => {
  const config = JSON.parse(runReactNativeCli(['config']));

  for (const platform of ['android', 'ios']) {
    it(`are all autolinked on ${platform}`, () => {
      const linkedPackages = Object.values(config.dependencies)
        .filter(({ platforms }) => platforms[platform])
        .map(({ name }) => name);

      assert.deepEqual(new Set(linkedPackages), new Set(NATIVE_PACKAGES));
    });

    it(`all pass codegen on ${platform}`, () => {
      const outputDirectory = createOutputDirectory();

      runReactNativeCli([
        'codegen',
        `--platform=${platform}`,
        `--outputPath=${outputDirectory}`,
      ]);

      const generatedNames = listFiles(outputDirectory).flatMap(filePath =>
        filePath.split(path.sep),
      );
      const missingNames = listCodegenNames().filter(
        name =>
          !generatedNames.includes(name) &&
          !generatedNames.includes(`${name}.h`),
      );
      assert.deepEqual(missingNames, []);
    });
  }

  it('add no Android permission that the app neither requests nor removes', () => {
    const reviewedNames = listPermissions(APP_MANIFEST).map(({ name }) => name);

    const unreviewedNames = NATIVE_PACKAGES.flatMap(name =>
      listFiles(`node_modules/${name}/android/src/main`),
    )
      .filter(filePath => /AndroidManifest\w*\.xml$/.test(filePath))
      .flatMap(listPermissions)
      .map(({ name }) => name)
      .filter(name => !reviewedNames.includes(name));

    assert.deepEqual(unreviewedNames, []);
  });
});
