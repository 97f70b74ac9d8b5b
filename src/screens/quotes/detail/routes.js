import QuoteDetailScreen from './QuoteDetailScreen';

export default { QuoteDetail: QuoteDetailScreen };
