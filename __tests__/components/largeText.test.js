import { fireEvent, screen } from '@testing-library/react-native';
import ClampedText from '../../src/components/ClampedText';
import TextField from '../../src/components/form/TextField';
import HeaderButton from '../../src/components/HeaderButton';
import { setFontScale } from '../support/window';
import { renderComponent } from './renderComponent';

it.each([
  [1, 2],
  [1.3, 3],
  [3, 4],
])(
  'at a font scale of %d clamps a name to %d lines',
  (fontScale, lineCount) => {
    setFontScale(fontScale);

    renderComponent(<ClampedText>Camille</ClampedText>);

    expect(screen.getByText('Camille')).toHaveProp('numberOfLines', lineCount);
  },
);

it('shows the label of a header button with normal text', () => {
  setFontScale(1);

  renderComponent(<HeaderButton icon="line-scan" label="Scan" />);

  expect(screen.getByText('Scan')).toBeOnTheScreen();
});

it('shrinks a header button to a labelled icon with large text', () => {
  const onPress = jest.fn();
  setFontScale(2);
  renderComponent(
    <HeaderButton icon="line-scan" label="Scan" onPress={onPress} />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Scan' }));

  expect(screen.queryByText('Scan')).toBeNull();
  expect(onPress).toHaveBeenCalledTimes(1);
});

it('lets the label of a field wrap with large text', () => {
  setFontScale(2);

  renderComponent(<TextField label="Dosage" value="" />);

  expect(
    screen.getByText('Dosage', { includeHiddenElements: true }),
  ).not.toHaveProp('numberOfLines');
});
