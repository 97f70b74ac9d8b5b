import FixedLineEditorScreen from './fixed/FixedLineEditorScreen';
import PartEditorScreen from './part/PartEditorScreen';
import QuoteEditorScreen from './quote/QuoteEditorScreen';
import WheelEditorScreen from './wheel/WheelEditorScreen';

export default {
  QuoteEditor: QuoteEditorScreen,
  WheelEditor: WheelEditorScreen,
  PartEditor: PartEditorScreen,
  FixedLineEditor: FixedLineEditorScreen,
};
