import Screen from '../../common/Screen';
import ScreenHeader from '../../common/ScreenHeader';

const DashboardScreen = () => (
  <Screen>
    <ScreenHeader large title="Dashboard" />
  </Screen>
);

export default DashboardScreen;
