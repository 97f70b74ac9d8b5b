import {
  copySample,
  getSampleUrl,
  listSampleNames,
} from '../browser/staticFiles';
import SystemDialog, { presentDialog } from './SystemDialog';

const PhotoPicker = ({ files, sampleNames, onClose }) => {
  const handleSampleClick = async index =>
    onClose({ uri: await copySample(files, index) });

  const handleFileChange = async event => {
    const [file] = event.target.files;
    const bytes = new Uint8Array(await file.arrayBuffer());
    onClose({ uri: await files.writeTemporaryFile(file.name, bytes) });
  };

  return (
    <SystemDialog title="Photo library" onCancel={() => onClose(null)}>
      <div className="sample-grid">
        {sampleNames.map((sampleName, index) => (
          <button key={sampleName} onClick={() => handleSampleClick(index)}>
            <img src={getSampleUrl(sampleName)} alt={sampleName} />
          </button>
        ))}
      </div>
      <input
        type="file"
        accept="image/*"
        aria-label="Choose a file"
        onChange={handleFileChange}
      />
      <footer>
        <button onClick={() => onClose(null)}>Cancel</button>
      </footer>
    </SystemDialog>
  );
};

export const presentPhotoPicker = async files =>
  presentDialog(PhotoPicker, { files, sampleNames: await listSampleNames() });
