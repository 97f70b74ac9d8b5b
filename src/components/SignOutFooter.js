import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../common/AppText';
import Button from '../common/Button';
import { useSession } from '../hooks/useSession';
import { useSignOut } from '../hooks/useSignOut';
import { spacing } from '../theme';

/** Names the account and signs out of it, on the screens that come before the Settings tab. */
const SignOutFooter = () => {
  const { t } = useTranslation('settings');
  const { account } = useSession();
  const signOut = useSignOut();

  return (
    <View style={styles.footer}>
      <AppText variant="secondary" align="center">
        {t('signed_in_as', { email: account.email })}
      </AppText>
      <Button
        label={t('account:sign_out')}
        variant="text"
        compact
        onPress={signOut}
        style={styles.button}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.sm },
  button: { alignSelf: 'center' },
});

export default SignOutFooter;
