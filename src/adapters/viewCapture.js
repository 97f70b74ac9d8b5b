import { captureRef } from 'react-native-view-shot';

import { files } from './files';
import { toFileUri } from './fileUri';

export const viewCapture = {
  async captureToFile(viewRef, targetUri, { width, height }) {
    const pathOrUri = await captureRef(viewRef, {
      format: 'png',
      result: 'tmpfile',
      width,
      height,
      sizeUnit: 'px',
      // The default method on iOS returns a blank image for a tall view.
      useRenderInContext: true,
    });
    await files.move(toFileUri(pathOrUri), targetUri);
  },
};
