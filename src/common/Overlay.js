import { Animated, Modal, Pressable, StyleSheet } from 'react-native';

import { colors } from '../theme';

/** A native modal with a fading backdrop. `transition` comes from useOverlayTransition. */
const Overlay = ({ transition, label, onClose, children }) => (
  <Modal
    aria-label={label}
    visible={transition.isModalVisible}
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    animationType="none"
    onRequestClose={onClose}
    onDismiss={transition.handleDismiss}
  >
    <Animated.View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        styles.backdrop,
        { opacity: transition.progress },
      ]}
    >
      <Pressable
        tabIndex={-1}
        onPress={() => onClose()}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
    {children}
  </Modal>
);

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
});

export default Overlay;
