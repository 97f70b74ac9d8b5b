import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, shadows, sizes, spacing } from '../theme';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';

/** `large` is the header of a tab. `onBack` defaults to going back; null hides the button. */
const ScreenHeader = ({
  title,
  subtitle,
  onBack,
  backIcon = 'arrow-left',
  backLabel,
  right,
  large = false,
  dark = false,
  children,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const align = large ? 'left' : 'center';

  return (
    <View
      style={[
        styles.header,
        !dark && styles.light,
        { paddingTop: insets.top + spacing.sm },
      ]}
    >
      <Row wrap={large} style={styles.titleRow}>
        {!large && (
          <View style={styles.side}>
            {onBack !== null && (
              <IconButton
                icon={backIcon}
                label={backLabel ?? t('back')}
                variant={dark ? 'onDark' : 'tint'}
                onPress={onBack ?? navigation.goBack}
              />
            )}
          </View>
        )}
        <View style={large ? styles.largeTitles : styles.titles}>
          <AppText
            role="heading"
            variant={large ? 'title' : 'header'}
            color={dark ? colors.onPrimary : colors.text}
            align={align}
            numberOfLines={1}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="secondary"
              color={dark ? colors.onHeroSecondary : colors.textSecondary}
              align={align}
              numberOfLines={1}
            >
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {right || !large ? <Row style={styles.side}>{right}</Row> : null}
      </Row>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    zIndex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingBottom: spacing.md,
  },
  light: {
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    ...shadows.header,
  },
  titleRow: { minHeight: sizes.touchTarget, alignContent: 'center' },
  side: { minWidth: sizes.touchTarget },
  titles: { flex: 1 },
  // With flexShrink too, Yoga gives the row's only flexible child no basis, and the row never wraps.
  largeTitles: { flexGrow: 1, maxWidth: '100%', paddingLeft: spacing.xs },
});

export default ScreenHeader;
