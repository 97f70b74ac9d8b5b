import SystemDialog, { presentDialog } from './SystemDialog';

const PermissionPrompt = ({ onClose }) => (
  <SystemDialog
    title="Let Coatbook use the camera?"
    variant="alert"
    onCancel={() => onClose(false)}
  >
    <footer>
      <button onClick={() => onClose(false)}>Don't allow</button>
      <button className="primary" onClick={() => onClose(true)}>
        Allow
      </button>
    </footer>
  </SystemDialog>
);

export const promptForCameraPermission = () => presentDialog(PermissionPrompt);
