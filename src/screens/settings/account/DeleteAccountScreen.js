import { useMutation } from '@tanstack/react-query';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../common/AppText';
import Button from '../../../common/Button';
import FormScreen from '../../../common/FormScreen';
import ListCard from '../../../common/ListCard';
import ListRow from '../../../common/ListRow';
import Notice from '../../../common/Notice';
import ScreenHeader from '../../../common/ScreenHeader';
import SectionTitle from '../../../common/SectionTitle';
import OfflineNotice from '../../../components/OfflineNotice';
import { useDialog } from '../../../context/DialogProvider';
import { useServices } from '../../../context/ServicesProvider';
import { getErrorMessage } from '../../../domain/errors';
import { useSession } from '../../../hooks/useSession';
import { spacing } from '../../../theme';

const STORED_DATA_GROUPS = [
  {
    titleKey: 'delete_server_title',
    rows: [
      { icon: 'key-outline', textKey: 'delete_login' },
      { icon: 'cloud-outline', textKey: 'delete_backup' },
      { icon: 'image-multiple-outline', textKey: 'delete_photos' },
    ],
  },
  {
    titleKey: 'delete_phones_title',
    rows: [
      { icon: 'cellphone', textKey: 'delete_this_phone' },
      { icon: 'cellphone-link', textKey: 'delete_other_phones' },
    ],
  },
];

const DeleteAccountScreen = () => {
  const { t } = useTranslation('account');
  const { sessionService } = useServices();
  const { email } = useSession().account;
  const dialog = useDialog();
  const deletion = useMutation({ mutationFn: sessionService.deleteAccount });

  const handleDelete = async () => {
    const isConfirmed = await dialog.confirm({
      title: t('delete_confirm_title'),
      message: t('delete_confirm_message', { email }),
      confirmLabel: t('delete_confirm'),
      cancelLabel: t('delete_cancel'),
      icon: 'trash-can-outline',
      destructive: true,
    });
    if (isConfirmed) {
      deletion.mutate();
    }
  };

  return (
    <FormScreen
      header={<ScreenHeader title={t('delete_title')} />}
      footer={
        <>
          {deletion.error ? (
            <Notice
              tone="danger"
              title={t('delete_failed')}
              message={getErrorMessage(deletion.error)}
              actionLabel={t('common:retry')}
              onAction={deletion.mutate}
            />
          ) : (
            <OfflineNotice message={t('delete_offline')} />
          )}
          <Button
            label={t('delete_account')}
            icon="trash-can-outline"
            variant="danger"
            busy={deletion.isPending}
            onPress={handleDelete}
          />
        </>
      }
    >
      <Notice
        tone="warning"
        title={t('delete_warning_title')}
        message={t('delete_warning_message', { email })}
      />
      {STORED_DATA_GROUPS.map(({ titleKey, rows }) => (
        <Fragment key={titleKey}>
          <SectionTitle title={t(titleKey)} />
          <ListCard>
            {rows.map(({ icon, textKey }) => (
              <ListRow
                key={textKey}
                icon={icon}
                title={t(textKey)}
                subtitle={t(`${textKey}_detail`)}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
      <AppText variant="secondary" style={styles.footnote}>
        {t('delete_footnote')}
      </AppText>
    </FormScreen>
  );
};

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.xs },
});

export default DeleteAccountScreen;
