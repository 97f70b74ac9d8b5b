import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { radii, sizes, spacing, tones } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const TONE_ICONS = {
  primary: 'information-outline',
  neutral: 'information-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

const Notice = ({
  tone = 'info',
  icon = TONE_ICONS[tone],
  title,
  message,
  actionLabel,
  onAction,
  style,
}) => {
  const { fill, text } = tones[tone];
  const isError = tone === 'danger';
  useAnnouncement(isError && [title, message].filter(Boolean).join(', '));

  return (
    <View
      role={isError ? 'alert' : undefined}
      aria-live={isError ? undefined : 'polite'}
      style={[styles.notice, { backgroundColor: fill }, style]}
    >
      <Icon name={icon} size={19} color={text} />
      <View style={styles.body}>
        {title ? (
          <AppText variant="label" color={text}>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText variant="secondary" color={text}>
            {message}
          </AppText>
        ) : null}
        {actionLabel ? (
          <Touchable onPress={onAction} style={styles.action}>
            <AppText variant="label" color={text} style={styles.actionLabel}>
              {actionLabel}
            </AppText>
          </Touchable>
        ) : null}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  body: { flex: 1 },
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
});

export default Notice;
