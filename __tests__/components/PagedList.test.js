import { fireEvent, screen } from '@testing-library/react-native';
import AppText from '../../src/components/AppText';
import PasswordField from '../../src/components/form/PasswordField';
import ListSkeleton from '../../src/components/ListSkeleton';
import PagedList from '../../src/components/PagedList';
import { renderComponent } from './renderComponent';

const currentData = {
  pages: [{ items: [{ id: 'row 1' }] }, { items: [{ id: 'row 2' }] }],
};
const error = { status: 'FETCH_ERROR' };

const buildList = (query, props) => (
  <PagedList
    testID="list"
    query={query}
    renderItem={({ item }) => <AppText>{item.id}</AppText>}
    empty={<AppText>No rows</AppText>}
    {...props}
  />
);

const reachListEnd = () => fireEvent(screen.getByTestId('list'), 'endReached');

beforeAll(() => jest.useFakeTimers());

it('shows the rows of every page in order', () => {
  renderComponent(buildList({ currentData }));

  expect(screen.getAllByText(/^row/).map(row => row.props.children)).toEqual([
    'row 1',
    'row 2',
  ]);
});

it('shows the skeleton, not the empty state, before the first page', () => {
  renderComponent(buildList({}));

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  expect(screen.queryByText('No rows')).toBeNull();
});

it('shows the empty state when the first page has no items', () => {
  renderComponent(buildList({ currentData: { pages: [{ items: [] }] } }));

  expect(screen.getByText('No rows')).toBeOnTheScreen();
});

it('shows items and Retry when the query has failed', () => {
  renderComponent(buildList({ error }, { items: [{ id: 'draft' }] }));

  expect(screen.getByText('draft')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('shows no skeleton under saved items when the query has failed', () => {
  renderComponent(
    buildList({ error, savedAt: 1 }, { items: [{ id: 'saved' }] }),
  );

  expect(screen.UNSAFE_queryByType(ListSkeleton)).toBeNull();
});

it('keeps the state of the header from loading through error to data', () => {
  const header = <PasswordField label="Password" />;
  renderComponent(buildList({}, { header }));
  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  screen.rerender(buildList({ error }, { header }));
  screen.rerender(buildList({ currentData }, { header }));

  expect(
    screen.getByRole('button', { name: 'Hide password' }),
  ).toBeOnTheScreen();
});

it.each([
  [true, 1],
  [false, 0],
])(
  'with hasNextPage %s fetches %i pages at the end of the list',
  (hasNextPage, expectedCount) => {
    const fetchNextPage = jest.fn();
    renderComponent(buildList({ currentData, hasNextPage, fetchNextPage }));

    reachListEnd();

    expect(fetchNextPage).toHaveBeenCalledTimes(expectedCount);
  },
);

it('defers the next page until a running refetch has finished', () => {
  const query = { currentData, hasNextPage: true, fetchNextPage: jest.fn() };
  renderComponent(buildList({ ...query, isFetching: true }));
  reachListEnd();
  expect(query.fetchNextPage).not.toHaveBeenCalled();

  screen.rerender(buildList({ ...query, isFetching: false }));

  expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
});

it('retries the missing page when the next page has failed', () => {
  const fetchNextPage = jest.fn();
  renderComponent(
    buildList({
      currentData,
      error,
      isFetchNextPageError: true,
      fetchNextPage,
    }),
  );

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});
