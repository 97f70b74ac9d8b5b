import axios from 'axios';
import html2canvas from 'html2canvas-pro';

import { drawToCanvas, encodeCanvas } from './canvas';

/** Gives the `pdf` and `viewCapture` adapters. */
export const createDocumentExport = ({ files, settings }) => {
  const applyFaults = async () => {
    const { documentExport } = settings.get();
    if (documentExport === 'failing') {
      throw new Error('Document export failed');
    }
    if (documentExport === 'pending') {
      await new Promise(() => {});
    }
  };

  // A page cannot print itself to a file, so the preview server prints it.
  const renderToFile = async (html, targetUri, pageOptions) => {
    await applyFaults();
    const { data } = await axios.post(
      '/pdf',
      { html, ...pageOptions },
      { responseType: 'arraybuffer' },
    );
    await files.writeBytes(targetUri, new Uint8Array(data));
  };

  const captureToFile = async (viewRef, targetUri, { width, height }) => {
    await applyFaults();
    const element = viewRef.current;
    const capture = await html2canvas(element, {
      scale: width / element.getBoundingClientRect().width,
      logging: false,
    });
    const canvas = drawToCanvas(capture, width, height);
    const bytes = await encodeCanvas(canvas, { format: 'png' });
    await files.writeBytes(targetUri, bytes);
  };

  return { pdf: { renderToFile }, viewCapture: { captureToFile } };
};
