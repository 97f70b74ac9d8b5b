import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../common/AppText';
import Card from '../../common/Card';
import Divider from '../../common/Divider';
import Icon from '../../common/Icon';
import Row from '../../common/Row';
import { useFormatters } from '../../hooks/useFormatters';
import { colors, spacing } from '../../theme';
import ShopLogo from './shop/ShopLogo';

const Figure = ({ label, value }) => (
  <View style={styles.figure}>
    <AppText variant="caption">{label}</AppText>
    <AppText variant="bodyStrong" tabular>
      {value}
    </AppText>
  </View>
);

const ShopSummaryCard = ({ shop, onPress }) => {
  const { t } = useTranslation('settings');
  const { formatPercent } = useFormatters();

  return (
    <Card
      aria-label={t('shop_profile')}
      accessibilityHint={shop.name}
      onPress={onPress}
      style={styles.card}
    >
      <Row gap={spacing.md}>
        <ShopLogo logo={shop.logo} placeholderIcon="storefront-outline" />
        <View style={styles.identity}>
          <AppText variant="header" numberOfLines={2}>
            {shop.name}
          </AppText>
          <AppText variant="secondary">{t('shop_profile_hint')}</AppText>
        </View>
        <Icon name="chevron-right" size={20} color={colors.iconMuted} />
      </Row>
      <Divider />
      <Row wrap>
        <Figure label={t('currency')} value={shop.currency} />
        <Figure label={t('tax_rate')} value={formatPercent(shop.taxRatePct)} />
        <Figure
          label={t('summary_validity')}
          value={t('day_count', { count: shop.validityDays })}
        />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  identity: { flex: 1 },
  figure: { flexGrow: 1 },
});

export default ShopSummaryCard;
