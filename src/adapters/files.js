import { Platform } from 'react-native';
import RNFS from 'react-native-fs';

import { toFilePath, toFileUri } from './fileUri';

// How the camera and the picker name their files: by prefix on Android, by UUID on iOS.
const TEMPORARY_IMAGE_NAME =
  /^(VisionCamera_|rn_image_picker_lib_temp_|[\dA-F-]{36}\.(jpe?g|png|gif)$)/;

const cacheDirectoryUri = toFileUri(RNFS.CachesDirectoryPath);

const exists = async uri => RNFS.exists(toFilePath(uri));

const remove = async uri => {
  // unlink rejects for a missing path.
  if (await exists(uri)) {
    await RNFS.unlink(toFilePath(uri));
  }
};

/** Creates the parent directory and removes the target, which iOS does not overwrite. */
const prepareTargetPath = async targetUri => {
  const targetPath = toFilePath(targetUri);
  await RNFS.mkdir(targetPath.slice(0, targetPath.lastIndexOf('/')));
  await remove(targetUri);
  return targetPath;
};

// Checked first, so that a failed copy or move leaves the target in place.
const resolveSourcePath = async sourceUri => {
  if (!(await exists(sourceUri))) {
    throw new Error(`sourceUri does not exist: ${sourceUri}`);
  }
  return toFilePath(sourceUri);
};

/**
 * Returns a file URL for src/assets/<directoryName>/<fileName>. Xcode copies
 * resources to the bundle root. Android keeps them inside the APK, so each call
 * extracts the file again, replacing any copy from an earlier app version.
 */
export const resolveAssetUri = async (directoryName, fileName) => {
  if (Platform.OS === 'ios') {
    return toFileUri(`${RNFS.MainBundlePath}/${fileName}`);
  }
  const assetPath = `${directoryName}/${fileName}`;
  const targetUri = `${cacheDirectoryUri}/assets/${assetPath}`;
  await RNFS.copyFileAssets(assetPath, await prepareTargetPath(targetUri));
  return targetUri;
};

export const files = {
  documentDirectoryUri: toFileUri(RNFS.DocumentDirectoryPath),
  cacheDirectoryUri,
  exists,
  remove,

  async removeTemporaryImages() {
    const directoryPath = RNFS.TemporaryDirectoryPath.replace(/\/$/, '');
    for (const fileName of await RNFS.readdir(directoryPath)) {
      if (TEMPORARY_IMAGE_NAME.test(fileName)) {
        await remove(toFileUri(`${directoryPath}/${fileName}`));
      }
    }
  },

  async list(directoryUri) {
    return (await exists(directoryUri))
      ? RNFS.readdir(toFilePath(directoryUri))
      : [];
  },

  async readBase64(uri) {
    return RNFS.readFile(toFilePath(uri), 'base64');
  },

  async readFontBase64(fileName) {
    return Platform.OS === 'ios'
      ? RNFS.readFile(`${RNFS.MainBundlePath}/${fileName}`, 'base64')
      : RNFS.readFileAssets(`fonts/${fileName}`, 'base64');
  },

  async writeBase64(uri, data) {
    await RNFS.writeFile(await prepareTargetPath(uri), data, 'base64');
  },

  async writeText(uri, text) {
    await RNFS.writeFile(await prepareTargetPath(uri), text, 'utf8');
  },

  async copy(sourceUri, targetUri) {
    const sourcePath = await resolveSourcePath(sourceUri);
    await RNFS.copyFile(sourcePath, await prepareTargetPath(targetUri));
  },

  async move(sourceUri, targetUri) {
    const sourcePath = await resolveSourcePath(sourceUri);
    await RNFS.moveFile(sourcePath, await prepareTargetPath(targetUri));
  },

  getDisplayUri: async uri => uri,

  createUploadPart: async (uri, { name, type }) => ({ uri, name, type }),
};
