import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import BottomSheet from '../../../../common/BottomSheet';
import Button from '../../../../common/Button';
import Row from '../../../../common/Row';
import SaveErrorNotice from '../shared/SaveErrorNotice';

/** A sheet around `form`, from useAutosaveForm. It offers Remove when `onRemove` is given. */
const AutosaveSheet = ({
  sheet,
  draft,
  form,
  onRemove,
  children,
  ...sheetProps
}) => {
  const { t } = useTranslation('editor');

  const handleClose = async () => {
    if (await form.confirmLeave()) {
      sheet.close();
    }
  };

  const handleRemove = () => {
    onRemove();
    sheet.close();
  };

  const footer = (
    <Row>
      {onRemove && (
        <Button
          variant="neutral"
          label={t('remove')}
          onPress={handleRemove}
          style={styles.button}
        />
      )}
      <Button label={t('done')} onPress={handleClose} style={styles.button} />
    </Row>
  );

  return (
    <BottomSheet
      {...sheet.props}
      onClose={handleClose}
      footer={footer}
      {...sheetProps}
    >
      <SaveErrorNotice draft={draft} />
      {children}
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  button: { flex: 1 },
});

export default AutosaveSheet;
