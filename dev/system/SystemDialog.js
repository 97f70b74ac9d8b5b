import { createRoot } from 'react-dom/client';

const showModal = dialog => dialog?.showModal();

/** Shows `Component` above the app until it calls its `onClose` prop, and resolves that call's value. */
export const presentDialog = (Component, props) =>
  new Promise(resolve => {
    const container = document.body.appendChild(document.createElement('div'));
    const root = createRoot(container);
    const handleClose = result => {
      root.unmount();
      container.remove();
      resolve(result);
    };
    root.render(<Component {...props} onClose={handleClose} />);
  });

/** The frame of an operating system dialog. `variant` is 'sheet' or 'alert'. */
const SystemDialog = ({ title, variant = 'sheet', onCancel, children }) => (
  <dialog
    ref={showModal}
    className={`system-dialog ${variant}`}
    aria-label={title}
    onCancel={onCancel}
  >
    <h2>{title}</h2>
    {children}
  </dialog>
);

export default SystemDialog;
