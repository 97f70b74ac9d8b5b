import { useTranslation } from 'react-i18next';

import FormTextField from '../../common/FormTextField';

const EmailField = fieldProps => {
  const { t } = useTranslation('account');

  return (
    <FormTextField
      name="email"
      label={t('email')}
      placeholder={t('email_placeholder')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      // iOS pairs a saved password only with a username field.
      textContentType="username"
      {...fieldProps}
    />
  );
};

export default EmailField;
