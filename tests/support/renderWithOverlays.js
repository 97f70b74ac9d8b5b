import { act, render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { DialogProvider } from '../../src/context/DialogProvider';
import { ToastProvider } from '../../src/context/ToastProvider';
import i18n from '../../src/i18n';

const TIMER_STEP_MS = 20;

const OverlayProviders = ({ children }) => (
  <I18nextProvider i18n={i18n}>
    <ToastProvider>
      <DialogProvider>{children}</DialogProvider>
    </ToastProvider>
  </I18nextProvider>
);

/** Renders a common component with text, dialogs and toasts, and without services or navigation. */
export const renderWithOverlays = element =>
  render(element, { wrapper: OverlayProviders });

/** Advances fake timers in small steps, so that effects can schedule further timers. */
export const advanceTimersInSteps = async durationMs => {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIMER_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(TIMER_STEP_MS));
  }
};
