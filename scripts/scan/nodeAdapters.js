import { readFileSync } from 'node:fs';
import path from 'node:path';
import { compileFunction } from 'node:vm';
import sharp from 'sharp';

import { createBrowserSegmentationModel } from '../../dev/scan/browserSegmentationModel';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const MODEL_PATH = path.join(
  ROOT_DIRECTORY,
  'src/assets/models/wheel_sections.tflite',
);
const WASM_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'node_modules/@litertjs/core/wasm',
);

/** LiteRT.js loads its runtime in a page or a web worker; this provides the latter's API. */
const installWorkerGlobals = () => {
  global.self = global;
  global.importScripts = scriptPath => {
    const source = `${readFileSync(scriptPath)}\nreturn ModuleFactory;`;
    const runScript = compileFunction(source, ['require', '__dirname']);
    global.ModuleFactory = runScript(require, path.dirname(scriptPath));
  };
};

export const createNodeSegmentationModel = (modelPath = MODEL_PATH) => {
  installWorkerGlobals();
  return createBrowserSegmentationModel({
    modelUrl: `data:;base64,${readFileSync(modelPath, 'base64')}`,
    wasmDirectoryUrl: WASM_DIRECTORY,
  });
};

export const nodeImages = {
  readPixels: async (filePath, { maxSide }) => {
    const { data, info } = await sharp(filePath)
      .autoOrient()
      .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
      .toColorspace('srgb')
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    return {
      data: new Uint8Array(data),
      width: info.width,
      height: info.height,
      pixelFormat: 'RGBA',
    };
  },
};
