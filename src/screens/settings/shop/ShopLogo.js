import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import Icon from '../../../common/Icon';
import IconTile from '../../../common/IconTile';
import { usePhotoUri } from '../../../hooks/usePhotos';
import { colors, radii, spacing } from '../../../theme';

const SIZE = 56;

/** Shows `placeholderIcon` for a shop without a logo. */
const ShopLogo = ({ logo, placeholderIcon, isBusy = false }) => {
  const { t } = useTranslation('settings');
  const { uri, isLoading } = usePhotoUri(logo);

  if (isBusy || isLoading) {
    return (
      <View style={styles.frame}>
        <ActivityIndicator aria-hidden color={colors.primary} />
      </View>
    );
  }
  if (!logo) {
    return <IconTile icon={placeholderIcon} size={SIZE} />;
  }
  return (
    <View style={styles.frame}>
      {uri ? (
        <Image
          accessible
          aria-label={t('logo_image')}
          source={{ uri }}
          resizeMode="contain"
          style={styles.image}
        />
      ) : (
        <Icon name="image-off-outline" color={colors.iconMuted} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
  },
  image: { width: '100%', height: '100%' },
});

export default ShopLogo;
