import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import Button from '../common/Button';
import ErrorState from '../common/ErrorState';
import { spacing } from '../theme';

const AccountOpenError = ({ error, onRetry, onSignOut }) => {
  const { t } = useTranslation('account');

  return (
    <SafeAreaView style={styles.screen}>
      <ErrorState title={t('open_failed')} error={error} onRetry={onRetry} />
      <Button label={t('sign_out')} variant="text" onPress={onSignOut} />
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, padding: spacing.page },
});

export default AccountOpenError;
