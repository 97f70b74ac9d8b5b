import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import DarkScreen from '../../components/photos/DarkScreen';
import { radii } from '../../theme';
import PhotoActions from './PhotoActions';
import ScanPanel from './ScanPanel';
import ScanPhoto from './ScanPhoto';
import { useScanReview } from './useScanReview';

const MIN_PHOTO_HEIGHT = 150;

const ScanReview = ({ line, photo, onRetake, onSaved, onClose }) => {
  const { t } = useTranslation('scan');
  const review = useScanReview({ line, photo, onSaved });

  return (
    <DarkScreen title={t('title')} onClose={onClose}>
      <View style={styles.photoClip}>
        <View style={styles.photoArea}>
          <ScanPhoto
            photo={photo}
            choices={review.choices}
            isScanning={review.status === 'scanning'}
            onToggle={review.toggleSection}
          />
          <PhotoActions
            status={review.status}
            onRetake={onRetake}
            onRetry={review.retryDetection}
          />
        </View>
      </View>
      <ScanPanel review={review} />
    </DarkScreen>
  );
};

const styles = StyleSheet.create({
  // A zoomed photo continues behind the panel's rounded corners.
  photoClip: {
    flex: 1,
    minHeight: MIN_PHOTO_HEIGHT + radii.sheet,
    marginBottom: -radii.sheet,
    paddingBottom: radii.sheet,
    overflow: 'hidden',
  },
  photoArea: { flex: 1 },
});

export default ScanReview;
