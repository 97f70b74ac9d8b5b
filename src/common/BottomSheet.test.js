import { fireEvent, screen, within } from '@testing-library/react-native';

import {
  advanceTimersInSteps,
  renderWithOverlays,
} from '../../tests/support/renderWithOverlays';
import { useDialog } from '../context/DialogProvider';
import { useSheet } from '../hooks/useSheet';
import BottomSheet from './BottomSheet';
import Button from './Button';

const TRANSITION_LIMIT_MS = 600;

const Example = ({ onAction }) => {
  const sheet = useSheet();
  const dialog = useDialog();

  return (
    <>
      <Button label="Open" onPress={sheet.open} />
      <BottomSheet title="Colors" {...sheet.props}>
        <Button label="Run" onPress={() => onAction({ sheet, dialog })} />
      </BottomSheet>
    </>
  );
};

const press = name => fireEvent.press(screen.getByRole('button', { name }));

const openSheet = onAction => {
  renderWithOverlays(<Example onAction={onAction} />);
  press('Open');
};

describe('BottomSheet', () => {
  beforeEach(() => {
    jest.useFakeTimers();
  });

  it('closes on the back button', async () => {
    openSheet();

    fireEvent(screen.getByText('Colors'), 'requestClose');
    await advanceTimersInSteps(TRANSITION_LIMIT_MS);

    expect(screen.queryByText('Colors')).not.toBeOnTheScreen();
  });

  it('runs the closeThen action once, after the sheet is gone', async () => {
    const sheetCountsAtAction = [];
    openSheet(({ sheet }) =>
      sheet.closeThen(() =>
        sheetCountsAtAction.push(screen.queryAllByText('Colors').length),
      ),
    );

    press('Run');
    await advanceTimersInSteps(TRANSITION_LIMIT_MS);

    expect(sheetCountsAtAction).toEqual([0]);
  });

  it('presents a dialog from inside its own modal', () => {
    openSheet(({ dialog }) => dialog.confirm({ title: 'Remove?' }));

    press('Run');

    expect(
      within(screen.getByLabelText('Colors')).getByText('Remove?'),
    ).toBeOnTheScreen();
  });

  it('defers a dialog that is requested while it closes', async () => {
    openSheet(({ sheet, dialog }) => {
      sheet.close();
      dialog.alert({ title: 'Saved' });
    });

    press('Run');
    expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
    await advanceTimersInSteps(TRANSITION_LIMIT_MS);

    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });
});
