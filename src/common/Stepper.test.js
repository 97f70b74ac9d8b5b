import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderWithOverlays } from '../../tests/support/renderWithOverlays';
import Stepper from './Stepper';

describe('Stepper', () => {
  it('announces the new value to screen readers', () => {
    renderWithOverlays(
      <Stepper label="Coats" value={2} onChange={jest.fn()} />,
    );

    fireEvent.press(screen.getByRole('button', { name: /Increase/ }));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      '3',
    );
  });
});
