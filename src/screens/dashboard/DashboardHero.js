import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../common/AppText';
import HeroGradient from '../../common/HeroGradient';
import Row from '../../common/Row';
import NewQuoteButton from '../../components/NewQuoteButton';
import { colors, radii, spacing } from '../../theme';

const DashboardHero = ({ shopName, onNewQuote, children }) => {
  const { t } = useTranslation('dashboard');
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.hero, { paddingTop: insets.top + spacing.sm }]}>
      <HeroGradient />
      <Row>
        <View style={styles.titles}>
          <AppText
            variant="secondary"
            color={colors.onHeroSecondary}
            numberOfLines={1}
          >
            {shopName}
          </AppText>
          <AppText
            variant="title"
            role="heading"
            color={colors.onPrimary}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {t('title')}
          </AppText>
        </View>
        <NewQuoteButton variant="light" onPress={onNewQuote} />
      </Row>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  hero: {
    gap: spacing.lg,
    padding: spacing.xl,
    overflow: 'hidden',
    borderBottomLeftRadius: radii.hero,
    borderBottomRightRadius: radii.hero,
    backgroundColor: colors.heroStart,
  },
  titles: { flex: 1 },
});

export default DashboardHero;
