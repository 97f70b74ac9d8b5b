import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../common/AppText';
import Row from '../../common/Row';
import { useFormatters } from '../../hooks/useFormatters';
import { colors } from '../../theme';

const MAX_HERO_CHARACTER_COUNT = 8;

const Figure = ({ label, value, detail, variant, align }) => (
  <View
    accessible
    role="group"
    aria-label={[label, value, detail].join(', ')}
    style={styles.figure}
  >
    <AppText variant="secondary" color={colors.onHeroSecondary} align={align}>
      {label}
    </AppText>
    <AppText
      variant={variant}
      color={colors.onPrimary}
      align={align}
      tabular
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {value}
    </AppText>
    <AppText variant="secondary" color={colors.onHeroSecondary} align={align}>
      {detail}
    </AppText>
  </View>
);

const KeyFigures = ({ dashboard }) => {
  const { acceptedCents, sentCents, currency, acceptanceRate, counts } =
    dashboard;
  const { t } = useTranslation('dashboard');
  const { formatPercent, formatWholeAmount } = useFormatters();
  const acceptedAmount = formatWholeAmount(acceptedCents, currency);
  const variant =
    acceptedAmount.length > MAX_HERO_CHARACTER_COUNT ? 'title' : 'hero';

  return (
    <Row wrap align="flex-start">
      <Figure
        label={t('value_accepted')}
        value={acceptedAmount}
        detail={t('value_sent', {
          amount: formatWholeAmount(sentCents, currency),
        })}
        variant={variant}
      />
      <Figure
        label={t('acceptance_rate')}
        value={
          acceptanceRate === null
            ? t('no_rate')
            : formatPercent(Math.round(acceptanceRate * 100))
        }
        detail={t('accepted_share', {
          acceptedCount: counts.accepted,
          count: counts.sent + counts.accepted,
        })}
        variant={variant}
        align="right"
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  figure: { flexGrow: 1, flexShrink: 1 },
});

export default KeyFigures;
