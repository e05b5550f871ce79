import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import AppToast from '../../src/components/AppToast';
import {
  showErrorToast,
  showInfoToast,
  showSuccessToast,
} from '../../src/utils/toasts';
import { renderComponent } from './renderComponent';

beforeEach(() => {
  jest.useFakeTimers();
  renderComponent(<AppToast />);
});

it.each([showSuccessToast, showInfoToast, showErrorToast])(
  '%p shows and announces its message',
  showToast => {
    act(() => showToast('Status changed'));

    expect(screen.getByText('Status changed')).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Status changed',
    );
  },
);

it('translates an API error', () => {
  act(() => showErrorToast({ status: 404, data: { code: 'not_found' } }));

  expect(screen.getByText('This is no longer available.')).toBeOnTheScreen();
});
