import Screen from '../../../common/Screen';
import ScreenHeader from '../../../common/ScreenHeader';

const RatesSetupScreen = () => (
  <Screen>
    <ScreenHeader large title="Rates" />
  </Screen>
);

export default RatesSetupScreen;
