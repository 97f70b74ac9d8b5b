import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../common/Button';
import IconButton from '../../common/IconButton';
import Row from '../../common/Row';
import { radii, shadows, spacing } from '../../theme';
import { useIsShortLayout } from './useIsShortLayout';

/** The buttons over the bottom corners of the photo. */
const PhotoActions = ({ status, onRetake, onRetry }) => {
  const { t } = useTranslation('scan');
  // On a small photo, a labeled button would cover part of the outlines.
  const isIconOnly = useIsShortLayout() && status === 'found';
  const retakeProps = {
    icon: 'camera-retake-outline',
    label: t('retake'),
    onPress: onRetake,
    style: styles.button,
  };

  return (
    <Row style={styles.actions}>
      {isIconOnly ? (
        <IconButton {...retakeProps} />
      ) : (
        <Button {...retakeProps} variant="secondary" compact />
      )}
      {status === 'failed' && (
        <Button
          icon="refresh"
          label={t('scan_again')}
          compact
          onPress={onRetry}
          style={styles.button}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  actions: {
    position: 'absolute',
    left: spacing.page,
    right: spacing.page,
    bottom: spacing.md,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  button: { borderRadius: radii.pill, ...shadows.floating },
});

export default PhotoActions;
