import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import AppText from './AppText';

describe('AppText', () => {
  it('has no fixed line height when it shrinks to fit', () => {
    render(<AppText adjustsFontSizeToFit>$1,250</AppText>);

    const style = StyleSheet.flatten(screen.getByText('$1,250').props.style);

    expect(style.lineHeight).toBeUndefined();
  });
});
