import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomPadding } from '../hooks/useBottomPadding';
import { useOverlayTransition } from '../hooks/useOverlayTransition';
import { colors, radii, spacing } from '../theme';
import AppModal from './AppModal';
import AppText from './AppText';
import Backdrop from './Backdrop';
import FormScrollView, { FocusedFieldContext } from './FormScrollView';
import IconButton from './IconButton';
import Row from './Row';

/** `onClose` is the request to close. `onClosed` fires once the native modal is gone. */
const BottomSheet = ({
  visible,
  onClose,
  onClosed,
  title,
  subtitle,
  footer,
  scrollable = true,
  fullHeight = false,
  children,
}) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const paddingBottom = useBottomPadding();
  const transition = useOverlayTransition(visible, onClosed);
  const translateY = transition.progress.interpolate({
    inputRange: [0, 1],
    outputRange: [windowHeight, 0],
  });

  return (
    <AppModal
      aria-label={title}
      visible={transition.isModalVisible}
      isPresented={transition.isPresented}
      isClosing={!visible}
      transparent
      animationType="none"
      onRequestClose={onClose}
      onDismiss={transition.handleDismiss}
    >
      <Backdrop opacity={transition.progress} onPress={onClose} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + spacing.lg }]}
      >
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            fullHeight && styles.fullHeight,
            !visible && styles.closing,
            { paddingBottom, transform: [{ translateY }] },
          ]}
        >
          <Row style={styles.header}>
            <View style={styles.titles}>
              {title ? (
                <AppText variant="header" role="heading" numberOfLines={2}>
                  {title}
                </AppText>
              ) : null}
              {subtitle ? (
                <AppText variant="secondary">{subtitle}</AppText>
              ) : null}
            </View>
            <IconButton
              icon="close"
              variant="plain"
              label={t('close')}
              onPress={onClose}
            />
          </Row>
          {scrollable ? (
            <FormScrollView style={styles.body} contentStyle={styles.content}>
              {children}
            </FormScrollView>
          ) : (
            // A field in this sheet must not scroll the screen behind it.
            <FocusedFieldContext value={null}>
              <View style={styles.body}>{children}</View>
            </FocusedFieldContext>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </AppModal>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  fullHeight: { flexGrow: 1 },
  closing: { pointerEvents: 'none' },
  header: {
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    paddingLeft: spacing.page,
    paddingRight: spacing.sm,
  },
  titles: { flex: 1 },
  body: { flexGrow: 1, flexShrink: 1 },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.xs,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.md,
  },
});

export default BottomSheet;
