import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler, useState } from 'react';
import { BackHandler } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import AppText from '../../../src/components/AppText';
import TextField from '../../../src/components/form/TextField';
import BottomSheet from '../../../src/components/sheets/BottomSheet';
import { durations } from '../../../src/styles/metrics';
import { renderComponent } from '../renderComponent';

const onClose = jest.fn();

const buildScreen = ({ isVisible = true, text = 'Sheet content' } = {}) => (
  <>
    <AppText>Screen content</AppText>
    <BottomSheet isVisible={isVisible} title="Title" onClose={onClose}>
      <AppText>{text}</AppText>
    </BottomSheet>
  </>
);

const NameSheet = ({ onCommit }) => {
  const [name, setName] = useState('');
  return (
    <BottomSheet isVisible title="Title">
      <Profiler id="field" onRender={onCommit}>
        <TextField label="Name" value={name} onChangeText={setName} />
      </Profiler>
    </BottomSheet>
  );
};

beforeAll(() => jest.useFakeTimers());

it('hides the screen from screen readers while it is visible', () => {
  renderComponent(buildScreen());

  expect(screen.getByText('Sheet content')).toBeOnTheScreen();
  expect(screen.queryByText('Screen content')).toBeNull();
});

it('gives the screen back to screen readers as soon as it closes', () => {
  renderComponent(buildScreen());

  screen.rerender(buildScreen({ isVisible: false }));

  expect(screen.getByText('Screen content')).toBeOnTheScreen();
  expect(screen.queryByText('Sheet content')).toBeNull();
});

it('keeps its last content during the exit animation', () => {
  renderComponent(buildScreen());

  screen.rerender(buildScreen({ isVisible: false, text: '' }));

  expect(
    screen.getByText('Sheet content', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

it('unmounts its content after the exit animation', () => {
  renderComponent(buildScreen());
  screen.rerender(buildScreen({ isVisible: false }));

  act(() => jest.advanceTimersByTime(durations.medium));

  expect(
    screen.queryByText('Sheet content', { includeHiddenElements: true }),
  ).toBeNull();
});

it('is removed with its owner', () => {
  renderComponent(buildScreen());

  screen.rerender(<AppText>Next screen</AppText>);

  expect(
    screen.queryByText('Sheet content', { includeHiddenElements: true }),
  ).toBeNull();
});

it('calls onClose when the backdrop is pressed', () => {
  renderComponent(buildScreen());

  fireEvent.press(
    screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }),
  );

  expect(onClose).toHaveBeenCalledTimes(1);
});

it("consumes Android's back button", () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  renderComponent(buildScreen({ isVisible: false }));
  screen.rerender(buildScreen());
  const [, handleBackPress] = addEventListener.mock.lastCall;

  const isHandled = handleBackPress();

  expect(isHandled).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

it.each([
  [200, 1],
  [30, 0],
])(
  'after a drag of %i points calls onClose %i times',
  (translationY, expectedCount) => {
    renderComponent(buildScreen());

    fireGestureHandler(getByGestureTestId('sheet-drag'), [
      { state: State.END, translationY, velocityY: 0 },
    ]);

    expect(onClose).toHaveBeenCalledTimes(expectedCount);
  },
);

it('never commits stale text to a field whose state is outside the portal', () => {
  const onCommit = jest.fn();
  renderComponent(<NameSheet onCommit={onCommit} />);
  const input = screen.getByLabelText('Name');
  const committedValues = new Set();
  onCommit.mockImplementation(() => committedValues.add(input.props.value));

  // On a phone each keystroke re-renders TextInput by itself. Its mock does not, so `onFocus` forces that render.
  act(() => {
    input.props.onFocus();
    input.props.onChangeText('L');
  });

  expect([...committedValues]).toEqual(['L']);
});
