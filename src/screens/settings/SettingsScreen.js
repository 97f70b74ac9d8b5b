import Screen from '../../common/Screen';
import ScreenHeader from '../../common/ScreenHeader';

const SettingsScreen = () => (
  <Screen>
    <ScreenHeader large title="Settings" />
  </Screen>
);

export default SettingsScreen;
