import Screen from '../../../common/Screen';
import ScreenHeader from '../../../common/ScreenHeader';

const QuotesScreen = () => (
  <Screen>
    <ScreenHeader large title="Quotes" />
  </Screen>
);

export default QuotesScreen;
