import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { setPlatform } from '../../tests/support/native/setPlatform';
import { durationsMs } from '../theme';
import TextField from './TextField';

describe('TextField', () => {
  it('announces a new error to screen readers', () => {
    render(<TextField label="Name" />);

    screen.rerender(<TextField label="Name" error="Fill this in." />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Fill this in.',
    );
  });

  describe('with autoFocus on android', () => {
    setPlatform('android');

    it('takes focus after the transition instead of on mount', () => {
      jest.useFakeTimers();
      const inputRef = createRef();
      render(<TextField ref={inputRef} label="Name" autoFocus />);

      act(() => jest.advanceTimersByTime(durationsMs.enter));

      expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', false);
      expect(inputRef.current.focus).toHaveBeenCalledTimes(1);
    });
  });
});
