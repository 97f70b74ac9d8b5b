import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, StyleSheet } from 'react-native';

import { useAnimatedNumber } from '../hooks/useAnimatedNumber';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useReduceMotion } from '../hooks/useReduceMotion';
import { colors, radii, sizes, spacing } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const SECOND_MS = 1000;
const TONE_ICONS = {
  success: { name: 'check-circle', color: colors.onDarkSuccess },
  info: { name: 'information', color: colors.onDarkAccent },
  danger: { name: 'alert-circle', color: colors.onDarkDanger },
};

const CountdownLabel = ({ label, durationMs }) => {
  const { t } = useTranslation();
  const [seconds, setSeconds] = useState(Math.ceil(durationMs / SECOND_MS));

  useEffect(() => {
    const interval = setInterval(
      () => setSeconds(current => Math.max(1, current - 1)),
      SECOND_MS,
    );
    return () => clearInterval(interval);
  }, []);

  return t('action_countdown', { label, seconds });
};

const CountdownBar = ({ durationMs }) => {
  const [scaleX] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const animation = Animated.timing(scaleX, {
      toValue: 0,
      duration: durationMs,
      easing: Easing.linear,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [durationMs, scaleX]);

  return (
    <Animated.View style={[styles.countdownBar, { transform: [{ scaleX }] }]} />
  );
};

/** `actionDelayMs` ignores touches at first, for a toast that appears under the finger that caused it. */
const Toast = ({
  message,
  tone = 'success',
  actionLabel,
  onAction,
  durationMs,
  showCountdown = false,
  actionDelayMs = 0,
}) => {
  const shouldReduceMotion = useReduceMotion();
  const translateY = useAnimatedNumber(0, spacing.md);
  const [isActionReady, setIsActionReady] = useState(actionDelayMs === 0);
  useAnnouncement(message);

  useEffect(() => {
    const timeout = setTimeout(() => setIsActionReady(true), actionDelayMs);
    return () => clearTimeout(timeout);
  }, [actionDelayMs]);

  return (
    <Animated.View
      style={[
        styles.toast,
        !(actionLabel && isActionReady) && styles.passive,
        { transform: [{ translateY }] },
      ]}
    >
      <Icon size={20} {...TONE_ICONS[tone]} />
      <AppText color={colors.onPrimary} style={styles.message}>
        {message}
      </AppText>
      {actionLabel ? (
        <Touchable
          aria-label={actionLabel}
          onPress={onAction}
          style={styles.action}
        >
          <AppText variant="bodyStrong" color={colors.onDarkAccent} tabular>
            {showCountdown ? (
              <CountdownLabel label={actionLabel} durationMs={durationMs} />
            ) : (
              actionLabel
            )}
          </AppText>
        </Touchable>
      ) : null}
      {showCountdown && !shouldReduceMotion && (
        <CountdownBar durationMs={durationMs} />
      )}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  toast: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.inverseSurface,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, padding: spacing.md },
  action: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  countdownBar: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: 3,
    transformOrigin: 'left',
    backgroundColor: colors.onDarkAccent,
  },
});

export default Toast;
