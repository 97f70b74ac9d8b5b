import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, Modal } from 'react-native';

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

  it('closes the keyboard when it opens', () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    openSheet();

    expect(dismissKeyboard).toHaveBeenCalled();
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

describe('a dialog over a BottomSheet', () => {
  let handleAnswer;

  beforeEach(() => {
    jest.useFakeTimers();
    handleAnswer = jest.fn();
    openSheet(({ dialog }) =>
      dialog.confirm({ title: 'Remove?' }).then(handleAnswer),
    );
    press('Run');
  });

  it('opens no second native modal', () => {
    expect(screen.getByText('Remove?')).toBeOnTheScreen();
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  it('hides the sheet from screen readers', () => {
    expect(screen.queryByRole('button', { name: 'Run' })).not.toBeOnTheScreen();
  });

  it('takes the back button and leaves the sheet open', async () => {
    fireEvent(screen.getByText('Remove?'), 'requestClose');
    await advanceTimersInSteps(TRANSITION_LIMIT_MS);

    expect(handleAnswer).toHaveBeenCalledWith(false);
    expect(screen.getByText('Colors')).toBeOnTheScreen();
  });

  it('reports its answer when the sheet unmounts as it closes', async () => {
    press('OK');

    screen.rerender(<></>);
    await advanceTimersInSteps(TRANSITION_LIMIT_MS);

    expect(handleAnswer).toHaveBeenCalledWith(true);
  });
});
