import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ActionSheet from '../../common/ActionSheet';
import AppText from '../../common/AppText';
import BottomActionBar from '../../common/BottomActionBar';
import Button from '../../common/Button';
import Card from '../../common/Card';
import IconButton from '../../common/IconButton';
import QueryScreen from '../../common/QueryScreen';
import Row from '../../common/Row';
import Screen from '../../common/Screen';
import ScreenHeader from '../../common/ScreenHeader';
import OfflineNotice from '../../components/OfflineNotice';
import { useCustomer } from '../../hooks/useCustomers';
import { useSheet } from '../../hooks/useSheet';
import ContactTiles from './ContactTiles';
import CustomerNotFound from './CustomerNotFound';
import CustomerQuoteList from './CustomerQuoteList';
import CustomerSummary from './CustomerSummary';
import { useCustomerActions } from './useCustomerActions';

const CustomerDetail = ({ customer }) => {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const actionSheet = useSheet();
  const { archiveCustomer, restoreCustomer, deleteCustomer } =
    useCustomerActions(customer);
  const routeParams = { customerId: customer.id };

  const actions = [
    customer.archived
      ? {
          label: t('restore'),
          hint: t('restore_hint'),
          icon: 'archive-arrow-up-outline',
          onPress: restoreCustomer,
        }
      : {
          label: t('archive'),
          hint: t('archive_hint'),
          icon: 'archive-outline',
          onPress: archiveCustomer,
        },
    {
      label: t('delete'),
      icon: 'trash-can-outline',
      destructive: true,
      onPress: deleteCustomer,
    },
  ];

  return (
    <Screen>
      <ScreenHeader
        title={t('customer')}
        right={
          <IconButton
            icon="dots-horizontal"
            label={t('more_actions')}
            onPress={actionSheet.open}
          />
        }
      />
      <CustomerQuoteList customer={customer}>
        <OfflineNotice />
        <CustomerSummary customer={customer} />
        <ContactTiles customer={customer} />
        {customer.notes ? (
          <Card>
            <AppText variant="secondary">{t('notes')}</AppText>
            <AppText selectable>{customer.notes}</AppText>
          </Card>
        ) : null}
      </CustomerQuoteList>
      <BottomActionBar>
        <Row align="stretch">
          <Button
            label={t('edit')}
            icon="pencil-outline"
            variant="secondary"
            onPress={() => navigation.navigate('CustomerEdit', routeParams)}
            style={styles.secondaryButton}
          />
          {customer.archived ? (
            <Button
              label={t('restore_short')}
              icon="archive-arrow-up-outline"
              onPress={restoreCustomer}
              style={styles.primaryButton}
            />
          ) : (
            <Button
              label={t('new_quote')}
              icon="plus"
              onPress={() => navigation.navigate('QuoteEditor', routeParams)}
              style={styles.primaryButton}
            />
          )}
        </Row>
      </BottomActionBar>
      <ActionSheet
        title={customer.name}
        actions={actions}
        {...actionSheet.props}
      />
    </Screen>
  );
};

const CustomerDetailScreen = ({ route }) => {
  const { t } = useTranslation('customers');

  return (
    <QueryScreen
      queries={[useCustomer(route.params.customerId)]}
      header={<ScreenHeader title={t('customer')} />}
    >
      {customer =>
        customer ? <CustomerDetail customer={customer} /> : <CustomerNotFound />
      }
    </QueryScreen>
  );
};

const styles = StyleSheet.create({
  secondaryButton: { flexGrow: 1 },
  primaryButton: { flexGrow: 3 },
});

export default CustomerDetailScreen;
