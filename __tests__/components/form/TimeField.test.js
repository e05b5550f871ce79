import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import TimeField from '../../../src/components/form/TimeField';
import { renderComponent } from '../renderComponent';

const ControlledTimeField = () => {
  const [time, setTime] = useState('');
  return <TimeField label="Time" value={time} onChange={setTime} />;
};

const typeTime = text => {
  renderComponent(<ControlledTimeField />);
  const input = screen.getByLabelText('Time');
  fireEvent.changeText(input, text);
  return input;
};

it('leaves the text as typed while editing', () => {
  expect(typeTime('8')).toHaveDisplayValue('8');
});

it.each([
  ['8h30', '08:30'],
  ['99', '99'],
])('shows %j as %j after losing focus', (text, expected) => {
  const input = typeTime(text);

  fireEvent(input, 'blur');

  expect(input).toHaveDisplayValue(expected);
});
