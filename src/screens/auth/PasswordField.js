import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import FormTextField from '../../common/FormTextField';
import IconButton from '../../common/IconButton';
import { spacing } from '../../theme';

const PasswordField = fieldProps => {
  const { t } = useTranslation('account');
  const [isVisible, setIsVisible] = useState(false);

  return (
    <FormTextField
      name="password"
      label={t('password')}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      suffix={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'hide_password' : 'show_password')}
          variant="plain"
          repeatable
          onPress={() => setIsVisible(current => !current)}
          style={styles.toggle}
        />
      }
      {...fieldProps}
    />
  );
};

const styles = StyleSheet.create({
  toggle: { marginRight: -spacing.sm },
});

export default PasswordField;
