import { useState } from 'react';

/** Returns a view's `{width, height}`, null until it has an area, and its onLayout handler. */
export const useLayoutSize = () => {
  const [size, setSize] = useState(null);

  const handleLayout = ({ nativeEvent }) => {
    const { width, height } = nativeEvent.layout;
    setSize(width > 0 && height > 0 ? { width, height } : null);
  };

  return [size, handleLayout];
};
