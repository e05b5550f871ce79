import { fireEvent, screen } from '@testing-library/react-native';

import ActionSheet from '../../../src/components/sheets/ActionSheet';
import { renderComponent } from '../renderComponent';

it('closes before it runs the chosen action', () => {
  const calls = [];
  const actions = [
    {
      label: 'Remove',
      icon: 'trash-can-outline',
      onPress: () => calls.push('action'),
    },
  ];
  renderComponent(
    <ActionSheet
      isVisible
      title="Page 1"
      actions={actions}
      onClose={() => calls.push('close')}
    />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Remove' }));

  expect(calls).toEqual(['close', 'action']);
});
