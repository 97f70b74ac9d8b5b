import axios from 'axios';
import { fromByteArray } from 'base64-js';

const downloadBytes = async url => {
  const { data } = await axios.get(url, { responseType: 'arraybuffer' });
  return new Uint8Array(data);
};

export const readPreviewConfig = async () =>
  (await axios.get('/config.json')).data;

export const readFontBase64 = async fileName =>
  fromByteArray(await downloadBytes(`/fonts/${fileName}`));

export const listSampleNames = async () =>
  (await axios.get('/samples.json')).data;

export const getSampleUrl = sampleName => `/samples/${sampleName}`;

/** Copies a sample photo to a temporary file and resolves its URI. `index` wraps around. */
export const copySample = async (files, index) => {
  const sampleNames = await listSampleNames();
  const sampleName = sampleNames[index % sampleNames.length];
  const bytes = await downloadBytes(getSampleUrl(sampleName));
  return files.writeTemporaryFile(sampleName, bytes);
};
