import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';
import AppText from './AppText';

const LoadingState = ({ label, style }) => {
  const { t } = useTranslation();

  return (
    <View style={[styles.container, style]}>
      {/* The native ActivityIndicator ignores aria-label. */}
      <View accessible role="progressbar" aria-label={label ?? t('loading')}>
        <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      </View>
      {label ? (
        <AppText variant="secondary" align="center">
          {label}
        </AppText>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
  },
});

export default LoadingState;
