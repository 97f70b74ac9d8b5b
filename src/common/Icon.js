import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';

import { colors } from '../theme';

/** Decorative: the control that contains the icon carries the label. */
const Icon = ({ name, size = 22, color = colors.text, style }) => (
  <MaterialDesignIcons
    aria-hidden
    name={name}
    size={size}
    color={color}
    style={style}
  />
);

export default Icon;
