import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useDialog } from '../../context/DialogProvider';
import { useRetryUpload } from '../../hooks/usePhotos';
import { spacing } from '../../theme';
import PhotoThumbnail from './PhotoThumbnail';
import PhotoViewer from './PhotoViewer';
import UploadFailureNotice from './UploadFailureNotice';

/** Thumbnails with their upload state. With `onRemove(photo)`, the viewer offers removal. */
const PhotoStrip = ({ photos, onRemove, style }) => {
  const dialog = useDialog();
  const retryUpload = useRetryUpload();
  const [viewedIndex, setViewedIndex] = useState(null);

  const handleRetry = photo =>
    retryUpload.mutateAsync(photo.id).catch(dialog.showError);

  if (photos.length === 0) {
    return null;
  }
  return (
    <View style={[styles.strip, style]}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.thumbnails}
      >
        {photos.map((photo, index) => (
          <PhotoThumbnail
            key={photo.id}
            photo={photo}
            position={index + 1}
            onPress={() => setViewedIndex(index)}
            onRetry={() => handleRetry(photo)}
          />
        ))}
      </ScrollView>
      <UploadFailureNotice photos={photos} />
      {viewedIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewedIndex}
          onRetry={handleRetry}
          onRemove={onRemove}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  strip: { gap: spacing.sm },
  thumbnails: { gap: spacing.sm },
});

export default PhotoStrip;
