import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  FlatList,
  Image,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { usePhotoUri } from '../../hooks/usePhotos';
import { colors } from '../../theme';
import DarkMessage from './DarkMessage';

const PhotoPage = ({ photo, position, size }) => {
  const { t } = useTranslation('photos');
  const { uri, isLoading } = usePhotoUri(photo);

  return (
    <View style={[styles.page, size]}>
      {uri && (
        <Image
          accessible
          aria-label={t('thumbnail_label', { position })}
          source={{ uri }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
      {isLoading && (
        <View accessible role="progressbar" aria-label={t('common:loading')}>
          <ActivityIndicator
            aria-hidden
            size="large"
            color={colors.onPrimary}
          />
        </View>
      )}
      {!uri && !isLoading && (
        <DarkMessage
          icon="image-off-outline"
          title={t('unavailable_title')}
          message={t('unavailable_message')}
        />
      )}
    </View>
  );
};

/** Shows `photos[index]` at full width. A swipe calls `onIndexChange`. */
const PhotoPager = ({ photos, index, onIndexChange }) => {
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const [initialIndex] = useState(index);
  const listRef = useRef(null);
  const visibleIndexRef = useRef(index);

  useEffect(() => {
    if (index !== visibleIndexRef.current) {
      visibleIndexRef.current = index;
      listRef.current.scrollToIndex({ index, animated: false });
    }
  }, [index]);

  const handleScroll = ({ nativeEvent }) => {
    const visibleIndex = Math.round(nativeEvent.contentOffset.x / width);
    if (visibleIndex !== visibleIndexRef.current && photos[visibleIndex]) {
      visibleIndexRef.current = visibleIndex;
      onIndexChange(visibleIndex);
    }
  };

  return (
    <FlatList
      ref={listRef}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      tabIndex={0}
      data={photos}
      initialScrollIndex={initialIndex}
      // A decoded photo takes up to 16 MB, so only the neighbors stay mounted.
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(data, itemIndex) => ({
        index: itemIndex,
        length: width,
        offset: width * itemIndex,
      })}
      renderItem={({ item, index: itemIndex }) => (
        <PhotoPage
          photo={item}
          position={itemIndex + 1}
          size={{ width, height }}
        />
      )}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onScroll={handleScroll}
      style={styles.pager}
    />
  );
};

const styles = StyleSheet.create({
  pager: { flex: 1 },
  page: { justifyContent: 'center' },
});

export default PhotoPager;
