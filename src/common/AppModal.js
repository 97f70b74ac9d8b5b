import { Modal, StyleSheet, View } from 'react-native';

import { useDialogOutlet } from '../context/DialogProvider';

/**
 * An edge-to-edge native modal that draws any dialog over its own content. Dialogs wait
 * from `isClosing` until `isPresented` is false, and then open in a modal of their own.
 */
const AppModal = ({
  isPresented = true,
  isClosing = false,
  onRequestClose,
  children,
  ...modalProps
}) => {
  const outlet = useDialogOutlet(isPresented);
  const dialog = isClosing ? null : outlet;

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={dialog?.cancel ?? onRequestClose}
      {...modalProps}
    >
      <View
        aria-hidden={dialog?.isOpen}
        collapsable={false}
        style={styles.content}
      >
        {children}
      </View>
      {dialog?.element}
    </Modal>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1 },
});

export default AppModal;
