import { fireEvent, screen } from '@testing-library/react-native';
import CodeInput from '../../../src/components/form/CodeInput';
import { renderComponent } from '../renderComponent';

const changeCode = ({ value, text }) => {
  const handlers = { onChangeText: jest.fn(), onComplete: jest.fn() };
  renderComponent(<CodeInput label="Code" value={value} {...handlers} />);
  fireEvent.changeText(screen.getByLabelText('Code'), text);
  return handlers;
};

it('keeps only the digits of pasted text', () => {
  const { onChangeText } = changeCode({ value: '', text: 'Code: 012 345' });

  expect(onChangeText).toHaveBeenCalledWith('012345');
});

it('calls onComplete at the last digit', () => {
  const { onComplete } = changeCode({ value: '12345', text: '123456' });

  expect(onComplete).toHaveBeenCalledWith('123456');
});

it.each([
  { value: '1234', text: '12345' },
  { value: '123456', text: '123456 ' },
])('does not call onComplete when "$value" becomes "$text"', change => {
  const { onComplete } = changeCode(change);

  expect(onComplete).not.toHaveBeenCalled();
});

it('starts a new code when a digit follows a full one', () => {
  const { onChangeText } = changeCode({ value: '123456', text: '1234569' });

  expect(onChangeText).toHaveBeenCalledWith('9');
});
