import { useTranslation } from 'react-i18next';

import CameraCapture from '../../components/photos/CameraCapture';
import { getErrorMessage } from '../../domain/errors';
import { useImportPhoto } from '../../hooks/usePhotos';
import LineItemGate from '../quotes/editor/line/LineItemGate';
import { useLineItemDraft } from '../quotes/editor/line/useLineItemDraft';
import FramingGuide from './FramingGuide';
import ScanReview from './ScanReview';

/** Scans the wheel line `lineItemId`. Without one, a confirmed scan adds a line and opens its editor. */
const PhotoScanScreen = ({ navigation, route }) => {
  const { t } = useTranslation('scan');
  const { quoteId, lineItemId } = route.params;
  const line = useLineItemDraft('wheel', { quoteId, lineItemId });
  const photoImport = useImportPhoto();

  const handleClose = () => navigation.goBack();

  const handleSaved = () =>
    lineItemId
      ? navigation.goBack()
      : navigation.replace('WheelEditor', {
          quoteId,
          lineItemId: line.lineItem.id,
        });

  return (
    <LineItemGate line={line}>
      {photoImport.isSuccess ? (
        <ScanReview
          line={line}
          photo={photoImport.data}
          onRetake={photoImport.reset}
          onSaved={handleSaved}
          onClose={handleClose}
        />
      ) : (
        <CameraCapture
          title={t('title')}
          hint={t('camera_hint')}
          overlay={<FramingGuide />}
          isBusy={photoImport.isPending}
          errorMessage={photoImport.error && getErrorMessage(photoImport.error)}
          onCapture={photoImport.mutate}
          onClose={handleClose}
        />
      )}
    </LineItemGate>
  );
};

export default PhotoScanScreen;
