import DraftPhotos from '../../../../components/photos/DraftPhotos';

const LineItemPhotos = ({ line }) => (
  <DraftPhotos
    quoteId={line.draft.quote.id}
    lineItemId={line.lineItem.id}
    onBeforeAdd={line.storeLineItem}
  />
);

export default LineItemPhotos;
