import { useCallback, useEffect } from 'react';
import { Image } from 'react-native';

/** Reports through `onLoadingChange(uri, isLoading)`, so that a capture can wait for the pixels. */
const DocumentImage = ({ uri, label, style, onLoadingChange }) => {
  const handleLoadStart = useCallback(
    () => onLoadingChange?.(uri, true),
    [onLoadingChange, uri],
  );
  const handleLoadEnd = useCallback(
    () => onLoadingChange?.(uri, false),
    [onLoadingChange, uri],
  );
  useEffect(() => handleLoadEnd, [handleLoadEnd]);

  return (
    <Image
      alt={label}
      source={{ uri }}
      resizeMode="contain"
      fadeDuration={0}
      style={style}
      onLoadStart={handleLoadStart}
      onLoadEnd={handleLoadEnd}
    />
  );
};

export default DocumentImage;
