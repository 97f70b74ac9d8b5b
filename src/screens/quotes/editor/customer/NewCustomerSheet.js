import { joiResolver } from '@hookform/resolvers/joi';
import { useMutation } from '@tanstack/react-query';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import BottomSheet from '../../../../common/BottomSheet';
import Button from '../../../../common/Button';
import FormTextField from '../../../../common/FormTextField';
import Notice from '../../../../common/Notice';
import SwitchRow from '../../../../common/SwitchRow';
import ContactFields from '../../../../components/ContactFields';
import { useAccountServices } from '../../../../context/AccountProvider';
import { useDialog } from '../../../../context/DialogProvider';
import { getContactFromSearch } from '../../../../domain/customerSearch';
import { customerSchema } from '../../../../domain/validation/customerSchema';
import { useMatchingCustomer } from '../../../../hooks/useCustomers';
import { buildNextFieldProps } from '../../../../utils/buildNextFieldProps';

const MatchingCustomerNotice = ({ control, onUse }) => {
  const { t } = useTranslation('editor');
  const [phone, email] = useWatch({ control, name: ['phone', 'email'] });
  const { data: customer } = useMatchingCustomer({ phone, email });

  if (!customer) {
    return null;
  }
  return (
    <Notice
      icon="account-check-outline"
      message={t('matching_customer', { name: customer.name })}
      actionLabel={t(
        customer.archived
          ? 'restore_matching_customer'
          : 'use_matching_customer',
      )}
      onAction={() => onUse(customer)}
    />
  );
};

const CustomerFields = ({ control, setFocus }) => {
  const { t } = useTranslation('editor');
  const { field: taxExemptField } = useController({
    control,
    name: 'taxExempt',
  });
  const getNextFieldProps = name => buildNextFieldProps(setFocus, name);

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('customer_name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        {...getNextFieldProps('phone')}
      />
      <ContactFields form={{ control, getNextFieldProps }} />
      <SwitchRow
        label={t('customer_tax_exempt')}
        value={taxExemptField.value}
        onValueChange={taxExemptField.onChange}
      />
    </>
  );
};

/** `sheet.subject` is the search text that the form starts from. */
const NewCustomerSheet = ({ sheet, onSelectCustomer }) => {
  const { t } = useTranslation('editor');
  const dialog = useDialog();
  const { customerService } = useAccountServices();
  const { control, formState, handleSubmit, setFocus } = useForm({
    defaultValues: {
      ...getContactFromSearch(sheet.subject ?? ''),
      taxExempt: false,
    },
    resolver: joiResolver(customerSchema),
  });
  const { isDirty } = formState;

  const selectCustomer = customer => {
    onSelectCustomer(customer);
    sheet.close();
  };

  const saveCustomer = useMutation({
    mutationFn: fields => customerService.saveCustomer(fields),
    onSuccess: selectCustomer,
  });
  // Once saved, the new customer would match its own phone and email.
  const isSubmitted = saveCustomer.isPending || saveCustomer.isSuccess;

  const handleUseMatch = customer =>
    customer.archived
      ? saveCustomer.mutate({ id: customer.id, archived: false })
      : selectCustomer(customer);

  const confirmDiscard = () =>
    dialog.confirm({
      title: t('discard_customer_title'),
      message: t('discard_customer_message'),
      confirmLabel: t('common:unsaved_discard'),
      cancelLabel: t('common:unsaved_keep'),
      icon: 'pencil-off-outline',
      destructive: true,
    });

  const handleClose = async () => {
    if (!isDirty || (await confirmDiscard())) {
      sheet.close();
    }
  };

  const footer = (
    <>
      {!isSubmitted && (
        <MatchingCustomerNotice control={control} onUse={handleUseMatch} />
      )}
      {saveCustomer.isError && (
        <Notice tone="danger" message={t('customer_save_failed')} />
      )}
      <Button
        label={t('save_customer')}
        busy={saveCustomer.isPending}
        onPress={handleSubmit(fields => saveCustomer.mutate(fields))}
      />
    </>
  );

  return (
    <BottomSheet
      {...sheet.props}
      onClose={handleClose}
      title={t('new_customer')}
      footer={footer}
    >
      <CustomerFields control={control} setFocus={setFocus} />
    </BottomSheet>
  );
};

export default NewCustomerSheet;
