import { useCallback, useMemo, useRef, useState } from 'react';

import Screen from '../../../common/Screen';
import ScreenContent from '../../../common/ScreenContent';
import QuoteDocumentView from '../../../components/document/QuoteDocumentView';
import { buildQuoteDocument } from '../../../domain/quoteDocument';
import { useDocumentImageUris } from '../../../hooks/useDocumentImageUris';
import ShareBar from './ShareBar';

const QuotePreview = ({ details, header }) => {
  const document = useMemo(() => buildQuoteDocument(details), [details]);
  const { imageUris, isLoading } = useDocumentImageUris(document);
  const ref = useRef(null);
  const [size, setSize] = useState(null);
  const [loadingByUri, setLoadingByUri] = useState({});

  const handleLayout = useCallback(
    ({ nativeEvent }) => setSize(nativeEvent.layout),
    [],
  );
  const handleImageLoadingChange = useCallback(
    (uri, isImageLoading) =>
      setLoadingByUri(current => ({ ...current, [uri]: isImageLoading })),
    [],
  );
  const isDrawn =
    size?.width > 0 &&
    !isLoading &&
    !Object.values(loadingByUri).includes(true);

  return (
    <Screen>
      {header}
      <ScreenContent>
        <QuoteDocumentView
          ref={ref}
          document={document}
          imageUris={imageUris}
          onLayout={handleLayout}
          onImageLoadingChange={handleImageLoadingChange}
        />
      </ScreenContent>
      <ShareBar
        quote={details.quote}
        view={isDrawn ? { ref, size, document } : null}
      />
    </Screen>
  );
};

export default QuotePreview;
