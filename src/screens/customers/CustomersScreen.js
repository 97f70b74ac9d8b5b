import Screen from '../../common/Screen';
import ScreenHeader from '../../common/ScreenHeader';

const CustomersScreen = () => (
  <Screen>
    <ScreenHeader large title="Customers" />
  </Screen>
);

export default CustomersScreen;
