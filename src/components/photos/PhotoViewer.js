import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AppModal from '../../common/AppModal';
import IconButton from '../../common/IconButton';
import { useDialog } from '../../context/DialogProvider';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import DarkScreen from './DarkScreen';
import PhotoPager from './PhotoPager';
import PhotoViewerFooter from './PhotoViewerFooter';

/** Covers the screen while mounted. `photos` must not be empty. */
const PhotoViewer = ({ photos, initialIndex, onRetry, onRemove, onClose }) => {
  const { t } = useTranslation('photos');
  const dialog = useDialog();
  const shouldReduceMotion = useReduceMotion();
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  // Sync can remove a photo while the viewer is open.
  const index = Math.min(selectedIndex, photos.length - 1);
  const title = t('viewer_title', {
    position: index + 1,
    total: photos.length,
  });

  const handleRemove = async () => {
    const isConfirmed = await dialog.confirm({
      title: t('remove_title'),
      message: t('remove_message'),
      confirmLabel: t('remove_confirm'),
      icon: 'trash-can-outline',
      destructive: true,
    });
    if (isConfirmed) {
      onClose();
      onRemove(photos[index]);
    }
  };

  return (
    <AppModal
      aria-label={title}
      animationType={shouldReduceMotion ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <DarkScreen
        title={title}
        onClose={onClose}
        right={
          onRemove && (
            <IconButton
              icon="trash-can-outline"
              label={t('remove_photo')}
              variant="onDark"
              onPress={handleRemove}
            />
          )
        }
      >
        <PhotoPager
          photos={photos}
          index={index}
          onIndexChange={setSelectedIndex}
        />
        <PhotoViewerFooter
          photos={photos}
          index={index}
          onIndexChange={setSelectedIndex}
          onRetry={onRetry}
        />
      </DarkScreen>
    </AppModal>
  );
};

export default PhotoViewer;
