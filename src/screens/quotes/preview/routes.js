import QuotePreviewScreen from './QuotePreviewScreen';

export default { QuotePreview: QuotePreviewScreen };
