import { fromByteArray } from 'base64-js';

import { getFileName } from '../fakes/files';
import { renderPdfPages } from './renderPdfPages';
import SystemDialog, { presentDialog } from './SystemDialog';

const ShareSheet = ({ request, dataUrl, pages, onClose }) => {
  const fileName = getFileName(request.uri);

  return (
    <SystemDialog title="Share sheet" onCancel={() => onClose('canceled')}>
      <p>
        <a href={dataUrl} download={fileName}>
          {fileName}
        </a>
        {request.subject && ` · ${request.subject}`}
      </p>
      {request.message && <p>{request.message}</p>}
      <div className="shared-file" tabIndex={0}>
        {pages.map(({ imageUrl, text }, index) => (
          <div key={index} data-page-text={text}>
            {imageUrl ? (
              <img src={imageUrl} alt={`${fileName}, page ${index + 1}`} />
            ) : (
              <pre>{text}</pre>
            )}
          </div>
        ))}
      </div>
      <footer>
        <button onClick={() => onClose('canceled')}>Cancel</button>
        <button onClick={() => onClose('failed')}>Fail</button>
        <button className="primary" onClick={() => onClose('completed')}>
          Complete
        </button>
      </footer>
    </SystemDialog>
  );
};

const renderPages = async ({ mimeType, bytes, dataUrl }) => {
  if (mimeType === 'application/pdf') {
    return renderPdfPages(bytes);
  }
  if (mimeType.startsWith('image/')) {
    return [{ imageUrl: dataUrl, text: '' }];
  }
  return [{ imageUrl: null, text: new TextDecoder().decode(bytes) }];
};

export const presentShareSheet = async (files, request) => {
  const { uri, mimeType } = request;
  const bytes = await files.readBytes(uri);
  const dataUrl = `data:${mimeType};base64,${fromByteArray(bytes)}`;
  const pages = await renderPages({ mimeType, bytes, dataUrl });
  const outcome = await presentDialog(ShareSheet, { request, dataUrl, pages });
  if (outcome === 'failed') {
    throw new Error('The share activity failed');
  }
  return outcome;
};
