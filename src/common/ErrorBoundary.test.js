import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithOverlays } from '../../tests/support/renderWithOverlays';
import AppText from './AppText';
import ErrorBoundary from './ErrorBoundary';

describe('ErrorBoundary', () => {
  it('renders its children again on Retry after a render error', () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    let shouldThrow = true;
    const Child = () => {
      if (shouldThrow) {
        throw new Error('Render failed');
      }
      return <AppText>Dashboard</AppText>;
    };
    renderWithOverlays(
      <ErrorBoundary>
        <Child />
      </ErrorBoundary>,
    );

    shouldThrow = false;
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(screen.getByText('Dashboard')).toBeOnTheScreen();
  });
});
