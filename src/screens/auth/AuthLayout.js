import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../common/AppText';
import FormScrollView from '../../common/FormScrollView';
import HeroGradient from '../../common/HeroGradient';
import IconButton from '../../common/IconButton';
import Screen from '../../common/Screen';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { colors, radii, sizes, spacing } from '../../theme';
import WheelShowcase from './WheelShowcase';

// A shorter window has room for the tagline or the wheels, not both.
const MIN_HEIGHT_FOR_TAGLINE = 640;

/** The hero and the form scroll together; `footer` stays above the keyboard. */
const AuthLayout = ({ title, tagline, onBack, footer, children }) => {
  const { t } = useTranslation('account');
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const { height } = useWindowDimensions();

  return (
    <Screen statusBarStyle="light-content" style={styles.screen}>
      <View style={styles.gradient}>
        <HeroGradient />
      </View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { paddingTop: insets.top }]}
      >
        <FormScrollView style={styles.fill}>
          <View style={styles.brand}>
            <AppText
              variant={tagline ? 'hero' : 'title'}
              color={colors.onPrimary}
            >
              {t('app_name')}
            </AppText>
            {tagline && height >= MIN_HEIGHT_FOR_TAGLINE ? (
              <AppText
                color={colors.onHeroSecondary}
                align="center"
                style={styles.tagline}
              >
                {tagline}
              </AppText>
            ) : null}
            {onBack && (
              <IconButton
                icon="arrow-left"
                label={t('common:back')}
                variant="onDark"
                onPress={onBack}
                style={styles.backButton}
              />
            )}
          </View>
          <WheelShowcase />
          <View style={styles.form}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {children}
          </View>
        </FormScrollView>
        <View style={[styles.footer, { paddingBottom }]}>{footer}</View>
      </KeyboardAvoidingView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.surface },
  // The form covers the rest, even at its shortest.
  gradient: { position: 'absolute', width: '100%', height: '75%' },
  fill: { flex: 1 },
  brand: {
    minHeight: sizes.touchTarget + 2 * spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
  },
  tagline: { maxWidth: 260 },
  backButton: { position: 'absolute', top: spacing.sm, left: spacing.page },
  form: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.xs,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.surface,
    // Fills the gap that an iOS overscroll opens between the form and the footer.
    boxShadow: `0 120px 0 ${colors.surface}`,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
  },
});

export default AuthLayout;
