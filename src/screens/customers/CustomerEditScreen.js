import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../common/Button';
import FormScreen from '../../common/FormScreen';
import QueryScreen from '../../common/QueryScreen';
import ScreenHeader from '../../common/ScreenHeader';
import { useAccountServices } from '../../context/AccountProvider';
import { useToast } from '../../context/ToastProvider';
import { customerSchema } from '../../domain/validation/customerSchema';
import { useCustomer } from '../../hooks/useCustomers';
import { useEditForm } from '../../hooks/useEditForm';
import CustomerFields from './CustomerFields';
import MatchingCustomerNotice from './MatchingCustomerNotice';

const buildFormValues = ({
  name = '',
  phone = '',
  email = '',
  notes = '',
  taxExempt = false,
}) => ({ name, phone, email, notes, taxExempt });

// If another phone deletes the customer, the form stays open and saving restores the record.
const CustomerForm = ({ customerId, customer, header }) => {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { customerService } = useAccountServices();
  const isNew = !customerId;

  const handleSaved = ({ id }) => {
    showToast({ message: t('saved') });
    if (isNew) {
      navigation.replace('CustomerDetail', { customerId: id });
    } else {
      navigation.goBack();
    }
  };

  const form = useEditForm({
    schema: customerSchema,
    defaultValues: buildFormValues(customer ?? {}),
    save: changes =>
      customerService.saveCustomer({ id: customerId, ...changes }),
    onSaved: handleSaved,
  });

  const handleOpenMatch = ({ id }) => {
    if (isNew) {
      form.allowLeave();
      navigation.replace('CustomerDetail', { customerId: id });
    } else {
      navigation.push('CustomerDetail', { customerId: id });
    }
  };

  return (
    <FormScreen
      header={header}
      footer={
        <>
          {form.isDirty && (
            <MatchingCustomerNotice
              control={form.control}
              customerId={customerId}
              onOpenMatch={handleOpenMatch}
            />
          )}
          <Button
            label={t('save')}
            busy={form.isSubmitting}
            onPress={
              isNew || form.isDirty ? form.submitForm : navigation.goBack
            }
          />
        </>
      }
    >
      <CustomerFields form={form} autoFocus={isNew} />
    </FormScreen>
  );
};

const CustomerEditScreen = ({ route }) => {
  const { t } = useTranslation('customers');
  const customerId = route.params?.customerId;
  const header = (
    <ScreenHeader title={t(customerId ? 'edit_customer' : 'new_customer')} />
  );

  return (
    <QueryScreen queries={[useCustomer(customerId)]} header={header}>
      {customer => (
        <CustomerForm
          customerId={customerId}
          customer={customer}
          header={header}
        />
      )}
    </QueryScreen>
  );
};

export default CustomerEditScreen;
