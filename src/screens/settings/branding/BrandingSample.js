import { useWatch } from 'react-hook-form';

import QuoteDocumentView from '../../../components/document/QuoteDocumentView';
import { buildSampleDocument } from '../../../domain/branding';
import { useDocumentImageUris } from '../../../hooks/useDocumentImageUris';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';

const BrandingSample = ({ control, shop, rateSet }) => {
  const typedValues = useWatch({ control });
  const { locale } = useFormatters();
  const today = useToday();
  const document = buildSampleDocument({
    shop: { ...shop, ...typedValues },
    rateSet,
    today,
    locale,
  });
  const { imageUris } = useDocumentImageUris(document);

  return <QuoteDocumentView document={document} imageUris={imageUris} />;
};

export default BrandingSample;
