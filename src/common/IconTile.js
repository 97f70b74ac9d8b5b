import { StyleSheet, View } from 'react-native';

import { tones } from '../theme';
import Icon from './Icon';

const IconTile = ({ icon, size = 44, tone = 'primary', style }) => (
  <View
    style={[
      styles.tile,
      {
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: tones[tone].fill,
      },
      style,
    ]}
  >
    <Icon name={icon} size={size / 2} color={tones[tone].text} />
  </View>
);

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

export default IconTile;
