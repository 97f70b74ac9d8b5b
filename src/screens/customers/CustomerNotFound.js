import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../common/EmptyState';
import Screen from '../../common/Screen';
import ScreenHeader from '../../common/ScreenHeader';

/** The screen for a customer who was deleted while it was open. */
const CustomerNotFound = () => {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();

  return (
    <Screen>
      <ScreenHeader title={t('customer')} />
      <EmptyState
        icon="account-off-outline"
        title={t('not_found_title')}
        message={t('not_found_message')}
        actionLabel={t('not_found_action')}
        onAction={navigation.goBack}
      />
    </Screen>
  );
};

export default CustomerNotFound;
