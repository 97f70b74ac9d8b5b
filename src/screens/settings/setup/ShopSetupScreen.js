import Screen from '../../../common/Screen';
import ScreenHeader from '../../../common/ScreenHeader';

const ShopSetupScreen = () => (
  <Screen>
    <ScreenHeader large title="Your shop" />
  </Screen>
);

export default ShopSetupScreen;
