import IconTile from '../common/IconTile';
import WheelDiagram from './WheelDiagram';

const KIND_ICONS = { part: 'cube-outline', fixed: 'tag-text-outline' };

const LineItemThumbnail = ({ lineItem, size = 48 }) => {
  if (!lineItem) {
    return <IconTile icon="file-document-outline" tone="neutral" size={size} />;
  }
  if (lineItem.kind === 'wheel') {
    return <WheelDiagram wheel={lineItem} size={size} />;
  }
  return <IconTile icon={KIND_ICONS[lineItem.kind]} size={size} />;
};

export default LineItemThumbnail;
