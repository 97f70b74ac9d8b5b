// An in-memory react-native-fs 2.20 that rejects wherever either platform does.
const path = require('path');

const { Platform } = require('react-native');

const CACHE_PATH = '/app data/cache';
const DOCUMENT_PATH = '/app data/files';
const IOS_TEMPORARY_PATH = '/app data/tmp/';
const BUNDLE_PATH = '/bundle/Coatbook.app';

const contents = new Map();
const directories = new Set();
const apkAssets = new Map();

const createMissingError = filePath =>
  Object.assign(
    new Error(`ENOENT: no such file or directory, open '${filePath}'`),
    { code: 'ENOENT' },
  );

const assertAndroid = methodName => {
  if (Platform.OS !== 'android') {
    throw new Error(`${methodName} is not available on this platform`);
  }
};

const hasEntry = filePath =>
  contents.has(filePath) || directories.has(filePath);

const readBytes = (store, filePath) => {
  if (!store.has(filePath)) {
    throw createMissingError(filePath);
  }
  return store.get(filePath);
};

const writeBytes = (filePath, bytes) => {
  if (!directories.has(path.dirname(filePath))) {
    throw createMissingError(filePath);
  }
  contents.set(filePath, bytes);
};

const createDirectory = directoryPath => {
  if (directoryPath !== '/') {
    directories.add(directoryPath);
    createDirectory(path.dirname(directoryPath));
  }
};

const copyFile = async (sourcePath, targetPath) => {
  if (Platform.OS === 'ios' && hasEntry(targetPath)) {
    throw Object.assign(
      new Error('An item with the same name already exists.'),
      { code: 'ENSCOCOAERRORDOMAIN516' },
    );
  }
  writeBytes(targetPath, readBytes(contents, sourcePath));
};

const addFile = (filePath, data) => {
  createDirectory(path.dirname(filePath));
  contents.set(filePath, Buffer.from(data));
};

module.exports = {
  CachesDirectoryPath: CACHE_PATH,
  DocumentDirectoryPath: DOCUMENT_PATH,
  get TemporaryDirectoryPath() {
    return Platform.OS === 'ios' ? IOS_TEMPORARY_PATH : CACHE_PATH;
  },
  get MainBundlePath() {
    return Platform.OS === 'ios' ? BUNDLE_PATH : undefined;
  },
  exists: async filePath => hasEntry(filePath),
  mkdir: async directoryPath => createDirectory(directoryPath),
  readFile: async (filePath, encoding) =>
    readBytes(contents, filePath).toString(encoding),
  writeFile: async (filePath, data, encoding) =>
    writeBytes(filePath, Buffer.from(data, encoding)),
  copyFile,
  async moveFile(sourcePath, targetPath) {
    await copyFile(sourcePath, targetPath);
    contents.delete(sourcePath);
  },
  async readdir(directoryPath) {
    if (!directories.has(directoryPath)) {
      throw new Error('Folder does not exist');
    }
    return [...directories, ...contents.keys()]
      .filter(entryPath => path.dirname(entryPath) === directoryPath)
      .map(entryPath => path.basename(entryPath));
  },
  async unlink(targetPath) {
    if (!hasEntry(targetPath)) {
      throw new Error('File does not exist');
    }
    for (const entryPath of [...directories, ...contents.keys()]) {
      if (`${entryPath}/`.startsWith(`${targetPath}/`)) {
        directories.delete(entryPath);
        contents.delete(entryPath);
      }
    }
  },
  async read(filePath, length, position, encoding) {
    assertAndroid('read');
    return readBytes(contents, filePath).toString(
      encoding,
      position,
      position + length,
    );
  },
  async readFileAssets(assetPath, encoding) {
    assertAndroid('readFileAssets');
    return readBytes(apkAssets, assetPath).toString(encoding);
  },
  async copyFileAssets(assetPath, targetPath) {
    assertAndroid('copyFileAssets');
    writeBytes(targetPath, readBytes(apkAssets, assetPath));
  },

  /** Test controls; not part of the library. */
  disk: {
    addFile,
    /** Installs src/assets/<assetPath> where the current platform's build puts it. */
    addAsset(assetPath, data) {
      if (Platform.OS === 'ios') {
        addFile(`${BUNDLE_PATH}/${path.basename(assetPath)}`, data);
      } else {
        apkAssets.set(assetPath, Buffer.from(data));
      }
    },
    readText: filePath => contents.get(filePath)?.toString(),
    clear() {
      [contents, directories, apkAssets].forEach(store => store.clear());
    },
  },
};
