import { fireEvent, screen } from '@testing-library/react-native';
import AppText from '../../src/components/AppText';
import QueryBoundary from '../../src/components/QueryBoundary';
import { renderComponent } from './renderComponent';

const renderBoundary = query =>
  renderComponent(
    <QueryBoundary query={query}>
      {title => <AppText>{title}</AppText>}
    </QueryBoundary>,
  );

it('shows the loading state until there is data', () => {
  renderBoundary({});

  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});

it('refetches when Retry is pressed in the error state', () => {
  const refetch = jest.fn();
  renderBoundary({ error: { status: 'FETCH_ERROR' }, refetch });

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});

it('keeps cached data when a refetch fails', () => {
  renderBoundary({
    currentData: 'Asthma renewal',
    error: { status: 'FETCH_ERROR' },
  });

  expect(screen.getByText('Asthma renewal')).toBeOnTheScreen();
});

it('hides cached data when the server answers not_found', () => {
  renderBoundary({
    currentData: 'Asthma renewal',
    error: { status: 404, data: { code: 'not_found' } },
  });

  expect(screen.getByText('This is no longer available.')).toBeOnTheScreen();
  expect(screen.queryByText('Asthma renewal')).toBeNull();
});
