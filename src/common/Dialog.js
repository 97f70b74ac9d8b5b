import { useEffect } from 'react';
import { Animated, Modal, ScrollView, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useOverlayTransition } from '../hooks/useOverlayTransition';
import { colors, radii, shadows, spacing } from '../theme';
import AppText from './AppText';
import Backdrop from './Backdrop';
import Button from './Button';
import IconTile from './IconTile';

const ModalLayer = ({ transition, label, onClose, children }) => (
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
    {children}
  </Modal>
);

const InlineLayer = ({ transition, label, children }) => {
  const { isModalVisible, handleDismiss } = transition;
  useAnnouncement(label);

  // There is no native dismissal to wait for.
  useEffect(() => {
    if (!isModalVisible) {
      handleDismiss();
    }
  }, [handleDismiss, isModalVisible]);

  return (
    <View role="dialog" aria-label={label} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
};

/** With `inline`, the dialog covers its parent instead of opening a native modal. */
const Dialog = ({
  visible,
  inline,
  title,
  message,
  icon,
  tone,
  confirmLabel,
  cancelLabel,
  destructive = false,
  onConfirm,
  onCancel,
  onClosed,
}) => {
  const Layer = inline ? InlineLayer : ModalLayer;
  // An answered dialog remounts when its sheet unmounts, and must still report `onClosed`.
  const transition = useOverlayTransition(
    visible,
    onClosed,
    visible ? 'open' : 'dismissing',
  );
  const scale = transition.progress.interpolate({
    inputRange: [0, 1],
    outputRange: [0.94, 1],
  });

  return (
    <Layer transition={transition} label={title} onClose={onCancel}>
      <Backdrop opacity={transition.progress} onPress={onCancel} />
      <View style={styles.container}>
        <Animated.View
          onAccessibilityEscape={onCancel}
          style={[
            styles.dialog,
            !visible && styles.closing,
            { opacity: transition.progress, transform: [{ scale }] },
          ]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            <IconTile icon={icon} size={56} tone={tone} style={styles.icon} />
            <AppText variant="header" role="heading" align="center">
              {title}
            </AppText>
            {message ? (
              <AppText color={colors.textSecondary} align="center">
                {message}
              </AppText>
            ) : null}
          </ScrollView>
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            onPress={onConfirm}
          />
          {cancelLabel ? (
            <Button label={cancelLabel} variant="neutral" onPress={onCancel} />
          ) : null}
        </Animated.View>
      </View>
    </Layer>
  );
};

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 340,
    maxHeight: '90%',
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  closing: { pointerEvents: 'none' },
  content: { gap: spacing.sm, paddingBottom: spacing.md },
  icon: { alignSelf: 'center', marginVertical: spacing.xs },
});

export default Dialog;
