import { useTranslation } from 'react-i18next';

import Notice from '../../common/Notice';
import { useUploadFailureReason } from '../../hooks/useUploadFailureReason';
import { UPLOAD_STATE_STYLES } from './uploadStates';

/** Renders nothing unless the upload of one of `photos` has failed. */
const UploadFailureNotice = ({ photos }) => {
  const { t } = useTranslation('photos');
  const failureReason = useUploadFailureReason(photos);

  if (!failureReason) {
    return null;
  }
  return (
    <Notice
      {...UPLOAD_STATE_STYLES.failed}
      message={t(`failure_${failureReason}`)}
    />
  );
};

export default UploadFailureNotice;
