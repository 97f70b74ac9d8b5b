const assert = require('assert/strict');
const fs = require('fs');
const path = require('path');
const { before, describe, it } = require('node:test');

const {
  createOutputDirectory,
  runCommand,
  runReactNativeCli,
} = require('./commands');
const { PROJECT_ROOT, readText, resolvePath } = require('./projectFiles');

const HERMESC_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin' };
const HERMESC_PATH = resolvePath(
  `node_modules/hermes-compiler/hermesc/${
    HERMESC_DIRECTORIES[process.platform]
  }/hermesc`,
);

const HERMESC_SKIP_REASON =
  process.platform === 'linux' &&
  process.arch !== 'x64' &&
  `hermes-compiler has no binary for linux-${process.arch}`;

const DEVELOPMENT_SOURCE =
  /^(dev|tests|scripts|node_modules\/react-native-web)\/|\.test\.js$/;

const listBundledSources = sourceMapPath =>
  JSON.parse(readText(sourceMapPath)).sources.map(source =>
    path.relative(PROJECT_ROOT, resolvePath(source)),
  );

for (const platform of ['android', 'ios']) {
  describe(`Release bundle for ${platform}`, () => {
    const outputDirectory = createOutputDirectory();
    const bundlePath = path.join(outputDirectory, 'index.bundle');
    const sourceMapPath = `${bundlePath}.map`;

    before(() => {
      runReactNativeCli([
        'bundle',
        '--entry-file=index.js',
        `--platform=${platform}`,
        '--dev=false',
        // Gradle and Xcode also pass hermesc an unminified bundle.
        '--minify=false',
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${sourceMapPath}`,
        `--assets-dest=${outputDirectory}`,
      ]);
    });

    it('contains the native adapters', () => {
      assert.ok(
        listBundledSources(sourceMapPath).includes(
          'src/adapters/createNativeAdapters.js',
        ),
      );
    });

    it('contains no development or test code', () => {
      const developmentSources = listBundledSources(sourceMapPath).filter(
        source => DEVELOPMENT_SOURCE.test(source),
      );

      assert.deepEqual(developmentSources, []);
    });

    it('does not contain the development API address', () => {
      assert.equal(readText(bundlePath).includes('localhost:8000'), false);
    });

    it(
      'compiles to Hermes bytecode',
      { skip: HERMESC_SKIP_REASON },
      context => {
        const bytecodePath = `${bundlePath}.hbc`;

        runCommand(HERMESC_PATH, [
          '-O',
          '-w',
          '-emit-binary',
          `-out=${bytecodePath}`,
          bundlePath,
        ]);

        const { size } = fs.statSync(bytecodePath);
        assert.ok(size > 0);
        context.diagnostic(`${(size / 1e6).toFixed(1)} MB of bytecode`);
      },
    );
  });
}
