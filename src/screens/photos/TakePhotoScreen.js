import { useTranslation } from 'react-i18next';

import CameraCapture from '../../components/photos/CameraCapture';
import { getErrorMessage } from '../../domain/errors';
import { useAttachPhoto } from '../../hooks/usePhotos';

const TakePhotoScreen = ({ navigation, route }) => {
  const { t } = useTranslation('photos');
  const { quoteId, lineItemId } = route.params;
  const attachPhoto = useAttachPhoto(quoteId, lineItemId);

  const handleClose = () => navigation.goBack();

  return (
    <CameraCapture
      title={t('take_photo')}
      hint={t('camera_hint')}
      isBusy={attachPhoto.isPending || attachPhoto.isSuccess}
      errorMessage={attachPhoto.error && getErrorMessage(attachPhoto.error)}
      onCapture={image => attachPhoto.mutate(image, { onSuccess: handleClose })}
      onClose={handleClose}
    />
  );
};

export default TakePhotoScreen;
