import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import IconButton from '../../../common/IconButton';
import ListRow from '../../../common/ListRow';
import Notice from '../../../common/Notice';
import Row from '../../../common/Row';
import { getErrorMessage } from '../../../domain/errors';
import { useLogoImport } from '../../../hooks/useLogoImport';
import ShopLogo from './ShopLogo';

const LogoField = ({ control }) => {
  const { t } = useTranslation('settings');
  const { field } = useController({ control, name: 'logo' });
  const label = t(field.value ? 'change_logo' : 'add_logo');
  const logoImport = useLogoImport(field.onChange);

  // The error is inline because iOS drops a dialog shown while the picker is still closing.
  return (
    <>
      <Row>
        <ListRow
          aria-label={label}
          title={label}
          subtitle={t('logo_hint')}
          leading={
            <ShopLogo
              logo={field.value}
              placeholderIcon="image-plus"
              isBusy={logoImport.isPending}
            />
          }
          trailing={field.value ? null : undefined}
          busy={logoImport.isPending}
          onPress={logoImport.mutate}
          style={styles.row}
        />
        {field.value && (
          <IconButton
            icon="trash-can-outline"
            label={t('remove_logo')}
            onPress={() => field.onChange(null)}
          />
        )}
      </Row>
      {logoImport.isError && (
        <Notice
          tone="danger"
          title={t('logo_failed')}
          message={getErrorMessage(logoImport.error)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: { flex: 1, paddingVertical: 0 },
});

export default LogoField;
