import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import ActionSheet from '../../common/ActionSheet';
import Icon from '../../common/Icon';
import ListRow from '../../common/ListRow';
import { useDialog } from '../../context/DialogProvider';
import { MAX_PHOTO_COUNT } from '../../domain/limits';
import { removePhoto } from '../../domain/quoteEdits';
import { useAttachPhoto, usePickImage } from '../../hooks/usePhotos';
import { useQuoteDraft } from '../../hooks/useQuoteDraft';
import { useSheet } from '../../hooks/useSheet';
import { colors, spacing } from '../../theme';
import PhotoStrip from './PhotoStrip';

/**
 * Adds, shows and removes the photos of a draft, or with `lineItemId` those of
 * one line. `onBeforeAdd` lets the caller store a new line before it gets a photo.
 */
const DraftPhotos = ({ quoteId, lineItemId, onBeforeAdd }) => {
  const { t } = useTranslation('photos');
  const navigation = useNavigation();
  const dialog = useDialog();
  const sheet = useSheet();
  const { quote, updateQuote } = useQuoteDraft(quoteId);
  const pickImage = usePickImage();
  const attachPhoto = useAttachPhoto(quoteId, lineItemId);

  const quotePhotos = quote?.photos ?? [];
  const photos = lineItemId
    ? quotePhotos.filter(photo => photo.lineItemId === lineItemId)
    : quotePhotos;

  const handleAdd = () =>
    quotePhotos.length < MAX_PHOTO_COUNT
      ? sheet.open()
      : dialog.alert({
          title: t('limit_title'),
          message: t('rules:too_many_photos', { max: MAX_PHOTO_COUNT }),
        });

  const handleTake = () => {
    onBeforeAdd?.();
    navigation.navigate('TakePhoto', { quoteId, lineItemId });
  };

  const handleChoose = async () => {
    try {
      const image = await pickImage();
      if (image) {
        onBeforeAdd?.();
        await attachPhoto.mutateAsync(image);
      }
    } catch (error) {
      dialog.showError(error, t('add_failed'));
    }
  };

  return (
    <View>
      <ListRow
        aria-label={t('add_photo')}
        icon="camera-outline"
        title={t('photos')}
        subtitle={
          photos.length > 0
            ? t('photo_count', { count: photos.length })
            : t('add_hint')
        }
        trailing={
          attachPhoto.isPending ? (
            <ActivityIndicator aria-hidden color={colors.primary} />
          ) : (
            <Icon name="plus" color={colors.primaryText} />
          )
        }
        disabled={!quote}
        busy={attachPhoto.isPending}
        onPress={handleAdd}
      />
      <PhotoStrip
        photos={photos}
        onRemove={({ id }) => updateQuote(current => removePhoto(current, id))}
        style={styles.strip}
      />
      <ActionSheet
        {...sheet.props}
        title={t('add_title')}
        actions={[
          {
            label: t('take_photo'),
            icon: 'camera-outline',
            onPress: handleTake,
          },
          {
            label: t('choose_from_gallery'),
            icon: 'image-outline',
            onPress: handleChoose,
          },
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  strip: { paddingBottom: spacing.md },
});

export default DraftPhotos;
