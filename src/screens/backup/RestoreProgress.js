import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../common/AppText';
import { getRestorePercent } from '../../domain/backupStatus';
import { colors, radii, spacing } from '../../theme';

const RestoreProgress = ({ progress, isPaused }) => {
  const { t } = useTranslation('backup');
  const percent = getRestorePercent(progress);

  return (
    <View style={styles.container}>
      <View
        accessible
        role="progressbar"
        aria-label={t('restore_progress')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View
          style={[
            styles.fill,
            isPaused && styles.pausedFill,
            { width: `${percent}%` },
          ]}
        />
      </View>
      <AppText variant="secondary" align="center" tabular>
        {t(isPaused ? 'restore_paused' : 'restore_percent', { percent })}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { width: '100%', maxWidth: 260, gap: spacing.sm },
  track: { borderRadius: radii.pill, backgroundColor: colors.primaryTint },
  fill: {
    minWidth: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  pausedFill: { backgroundColor: colors.iconMuted },
});

export default RestoreProgress;
