import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { Modal } from 'react-native';

import { createEditorFlows } from './editorFlows';

const listOpenSheets = () =>
  screen.UNSAFE_queryAllByType(Modal).filter(modal => modal.props.visible);

// A sheet stays mounted, but hidden, until the native modal has been dismissed.
const DISMISS_DURATION_MS = 250;

const getControls = user => ({
  async press(name, role) {
    const [element] = await screen.findAllByRole(role, { name });
    await user.press(element);
  },
  async pressInSheet(name, role) {
    await user.press(
      await waitFor(() =>
        within(listOpenSheets().at(-1)).getByRole(role, { name }),
      ),
    );
  },
  async type(label, text) {
    const field = await screen.findByLabelText(label);
    // user.clear would blur the field, which replacing its text on a phone does not.
    fireEvent.changeText(field, '');
    await user.type(field, text);
  },
  async waitUntilSheetCloses() {
    await waitFor(() => expect(listOpenSheets().length).toBe(0));
    await act(() => jest.advanceTimersByTimeAsync(DISMISS_DURATION_MS));
  },
});

/** Each flow takes the `user` of renderApp first. */
export const {
  press,
  fillFields,
  closeSheetWith,
  startQuote,
  createCustomer,
  chooseColor,
  createColor,
  chooseLineOption,
  fillWheels,
  addWheels,
  fillPart,
  addPart,
  startFixedLine,
  addFixedLine,
  addPriceListItem,
  setAdjustment,
  setDeposit,
  openPreview,
} = createEditorFlows(getControls);
