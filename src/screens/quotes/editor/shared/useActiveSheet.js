import { useCallback, useRef, useState } from 'react';

import { useSheet } from '../../../../hooks/useSheet';

/**
 * The one open sheet of a screen. Render the sheet for `name` with `key`, so that it is mounted
 * only while open and starts with fresh state each time. `subject` is what it was opened for.
 */
export const useActiveSheet = () => {
  const { open: showSheet, close, closeThen, props } = useSheet();
  const [activeSheet, setActiveSheet] = useState(null);
  const openCountRef = useRef(0);

  const open = useCallback(
    (name, subject) => {
      openCountRef.current += 1;
      setActiveSheet({ name, subject, key: openCountRef.current });
      showSheet();
    },
    [showSheet],
  );

  const handleClosed = () => {
    setActiveSheet(null);
    props.onClosed();
  };

  return {
    ...activeSheet,
    open,
    close,
    closeThen,
    props: { ...props, onClosed: handleClosed },
  };
};
