import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';
import AppText from './AppText';
import Button from './Button';
import Illustration from './Illustration';

const EmptyState = ({
  illustration = 'wheel',
  icon,
  title,
  message,
  actionLabel,
  actionIcon,
  onAction,
  compact = false,
  style,
}) => (
  <View style={[styles.container, compact && styles.compact, style]}>
    <Illustration name={illustration} icon={icon} />
    <View style={styles.text}>
      {title ? (
        <AppText variant="header" role="heading" align="center">
          {title}
        </AppText>
      ) : null}
      {message ? (
        <AppText color={colors.textSecondary} align="center">
          {message}
        </AppText>
      ) : null}
    </View>
    {actionLabel ? (
      <Button
        label={actionLabel}
        icon={actionIcon}
        variant={compact ? 'secondary' : 'primary'}
        compact={compact}
        onPress={onAction}
        style={styles.action}
      />
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  compact: { flexGrow: 0, gap: spacing.md, padding: spacing.sm },
  text: { width: '100%', maxWidth: 288, gap: spacing.xs },
  action: { paddingHorizontal: spacing.xxl },
});

export default EmptyState;
