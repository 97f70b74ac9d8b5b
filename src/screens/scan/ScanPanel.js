import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import BottomActionBar from '../../common/BottomActionBar';
import Button from '../../common/Button';
import Notice from '../../common/Notice';
import Row from '../../common/Row';
import { MAX_PHOTO_COUNT } from '../../domain/limits';
import { spacing } from '../../theme';
import ScanSummary from './ScanSummary';
import SectionChecklist from './SectionChecklist';

const ConfirmButton = ({ review }) => {
  const { t } = useTranslation('scan');
  const { status, selectedCount, confirmSections } = review;

  if (status === 'scanning') {
    return <Button label={t('scanning')} busy style={styles.button} />;
  }
  return (
    <Button
      label={
        selectedCount > 0
          ? t('use_sections', { count: selectedCount })
          : t('choose_section')
      }
      disabled={selectedCount === 0}
      onPress={confirmSections}
      style={styles.button}
    />
  );
};

/** `review` comes from useScanReview. */
const ScanPanel = ({ review }) => {
  const { t } = useTranslation('scan');

  return (
    <BottomActionBar style={styles.panel}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <ScanSummary review={review} />
        {!review.canSavePhoto && (
          <Notice
            tone="warning"
            message={t('photo_limit', { max: MAX_PHOTO_COUNT })}
          />
        )}
        <SectionChecklist review={review} />
      </ScrollView>
      <Row align="stretch">
        <Button
          label={t('one_color')}
          variant="secondary"
          onPress={review.confirmOneColor}
          style={styles.button}
        />
        <ConfirmButton review={review} />
      </Row>
    </BottomActionBar>
  );
};

const styles = StyleSheet.create({
  panel: { flexShrink: 1, gap: spacing.md },
  content: { gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.xs },
});

export default ScanPanel;
