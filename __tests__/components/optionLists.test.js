import { fireEvent, screen } from '@testing-library/react-native';
import ChipGroup from '../../src/components/ChipGroup';
import ChoiceField from '../../src/components/form/ChoiceField';
import UnderlineTabs from '../../src/components/UnderlineTabs';
import { renderComponent } from './renderComponent';

const options = [
  { value: 'sent', label: 'New' },
  { value: 'ready', label: 'Ready' },
];

describe.each([
  ['UnderlineTabs', UnderlineTabs, 'tab', { selected: true }],
  ['ChipGroup', ChipGroup, 'radio', { checked: true }],
  ['ChoiceField', ChoiceField, 'radio', { checked: true }],
])('%s', (_name, OptionList, role, selectedState) => {
  it('marks only the option of value', () => {
    renderComponent(<OptionList options={options} value="ready" />);

    expect(screen.getByRole(role, selectedState)).toHaveTextContent('Ready');
  });

  it('reports the value of a pressed option', () => {
    const onChange = jest.fn();
    renderComponent(
      <OptionList options={options} value="ready" onChange={onChange} />,
    );

    fireEvent.press(screen.getByRole(role, { name: 'New' }));

    expect(onChange).toHaveBeenCalledWith('sent');
  });
});

it.each([
  [4, 'New 4'],
  [0, 'New'],
])('labels a tab with count %i as "%s"', (count, expectedLabel) => {
  renderComponent(
    <UnderlineTabs options={[{ ...options[0], count }]} value="sent" />,
  );

  expect(screen.getByRole('tab')).toHaveTextContent(expectedLabel);
});
