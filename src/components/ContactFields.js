import { useTranslation } from 'react-i18next';

import FormTextField from '../common/FormTextField';

/**
 * The optional `phone` and `email` fields of a useEditForm `form`. `autofill` offers the details of
 * the phone's owner. The email's return key moves to `nextFieldName`, if given.
 */
const ContactFields = ({
  form: { control, getNextFieldProps },
  autofill = false,
  nextFieldName,
}) => {
  const { t } = useTranslation('customers');

  return (
    <>
      <FormTextField
        control={control}
        name="phone"
        label={t('phone')}
        placeholder={t('optional')}
        inputMode="tel"
        autoComplete={autofill ? 'tel' : 'off'}
        {...getNextFieldProps('email')}
      />
      <FormTextField
        control={control}
        name="email"
        label={t('email')}
        placeholder={t('optional')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete={autofill ? 'email' : 'off'}
        {...(nextFieldName && getNextFieldProps(nextFieldName))}
      />
    </>
  );
};

export default ContactFields;
