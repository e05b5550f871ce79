import { fireEvent, screen } from '@testing-library/react-native';

import PagedList from '../../../../src/components/PagedList';
import { buildHomeSummary } from '../../../support/builders/home';
import {
  buildOpeningStatus,
  buildPharmacy,
  buildPharmacyDetail,
  buildPharmacyPins,
} from '../../../support/builders/pharmacies';
import {
  buildErrorResponse,
  buildPage,
  failConnection,
} from '../../../support/fakeApi';
import {
  pressButton,
  pressControl,
  renderApp,
  runAndSettle,
} from '../../../support/renderApp';
import { advanceTime } from '../../../support/startStore';

const renderDirectory = (pharmacies, options) =>
  renderApp({
    route: 'Pharmacies',
    handlers: {
      searchPharmacies: buildPage(pharmacies),
      listPharmacyPins: buildPharmacyPins(pharmacies),
      getPharmacy: ({ params }) =>
        buildPharmacyDetail(
          pharmacies.find(({ id }) => id === params.pharmacyId),
        ),
    },
    ...options,
  });

const getSearchParams = ({ api }) =>
  api.getRequests('searchPharmacies').map(({ params }) => params);

describe('list', () => {
  it('sends coordinates rounded to three decimals', async () => {
    const phone = await renderDirectory([]);

    expect(getSearchParams(phone)).toEqual([{ lat: '45.764', lng: '4.836' }]);
  });

  it('explains the alphabetical order when there is no fix', async () => {
    const location = {
      getPosition: () => Promise.reject(new Error('timeout')),
    };

    const phone = await renderDirectory([buildPharmacy()], {
      adapters: { location },
    });

    expect(getSearchParams(phone)).toEqual([{}]);
    expect(screen.getByText(/couldn’t find your location/)).toBeOnTheScreen();
  });

  it('combines the filters', async () => {
    const phone = await renderDirectory([buildPharmacy()]);

    await pressControl('checkbox', 'Open now');
    await pressControl('checkbox', 'Loyalty');

    expect(getSearchParams(phone).at(-1)).toMatchObject({
      openNow: 'true',
      loyalty: 'true',
    });
  });

  it('does not re-render on a keystroke', async () => {
    await renderDirectory([buildPharmacy()]);
    const previousProps = screen.UNSAFE_getByType(PagedList).props;

    fireEvent.changeText(screen.getByLabelText('Name, town or postcode'), '6');

    expect(screen.UNSAFE_getByType(PagedList).props).toBe(previousProps);
  });

  it('disables a pharmacy that does not offer the app', async () => {
    await renderDirectory([buildPharmacy({ offersApp: false })]);

    expect(
      screen.getByRole('button', { name: /Doesn’t offer the app/ }),
    ).toBeDisabled();
  });
});

describe('opening badge', () => {
  const VALIDITY_MS = 10_000;

  const renderExpiringBadge = () => {
    const validUntil = new Date(Date.now() + VALIDITY_MS).toISOString();
    return renderDirectory([
      buildPharmacy({ openingStatus: buildOpeningStatus({ validUntil }) }),
    ]);
  };

  it('is refetched when its validity ends', async () => {
    const { api } = await renderExpiringBadge();
    const openingStatus = buildOpeningStatus({ state: 'closed' });
    api.setHandlers({
      searchPharmacies: buildPage([buildPharmacy({ openingStatus })]),
    });

    await runAndSettle(() => advanceTime(VALIDITY_MS));

    expect(screen.getByText('Closed')).toBeOnTheScreen();
  });

  it('is hidden after its validity when the refetch fails', async () => {
    const { api } = await renderExpiringBadge();
    const badge = screen.getByText('Open');
    api.setHandlers({ searchPharmacies: failConnection });

    await runAndSettle(() => advanceTime(VALIDITY_MS));

    expect(badge).not.toBeOnTheScreen();
  });
});

describe('map', () => {
  const renderMap = async pharmacies => {
    await renderDirectory(pharmacies);
    await pressButton('Map');
    await runAndSettle(() =>
      fireEvent(screen.getByTestId('pharmacy-map'), 'layout', {
        nativeEvent: { layout: { width: 390, height: 560 } },
      }),
    );
  };

  it('splits a cluster when it is pressed', async () => {
    await renderMap([
      buildPharmacy(),
      buildPharmacy({ lng: 4.87 }),
      buildPharmacy({ lat: 48.85, lng: 2.35 }),
    ]);

    await pressButton('2 pharmacies');

    expect(screen.getAllByRole('button', { name: 'Pharmacy' })).toHaveLength(2);
  });

  it('pages through pharmacies at the same position', async () => {
    await renderMap([
      buildPharmacy(),
      buildPharmacy({ name: 'Pharmacie Voisine' }),
    ]);

    await pressButton('2 pharmacies');
    await pressButton('Next pharmacy');

    expect(screen.getByText('Pharmacie Voisine')).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await renderMap([]);

    expect(screen.getByText(/No pharmacy on the map/)).toBeOnTheScreen();
  });
});

describe('picker', () => {
  const favouritePharmacy = buildPharmacy({ name: 'Pharmacie Zola' });

  const renderPicker = searchPharmacies =>
    renderApp({
      route: 'PharmacyPicker',
      handlers: {
        getHomeSummary: buildHomeSummary({ favouritePharmacy }),
        searchPharmacies,
      },
    });

  it('lists the favourite first, and once', async () => {
    await renderPicker(
      buildPage([
        buildPharmacy({ name: 'Pharmacie Ampère' }),
        favouritePharmacy,
      ]),
    );

    expect(
      screen.getAllByText(/^Pharmacie /).map(text => text.props.children),
    ).toEqual(['Pharmacie Zola', 'Pharmacie Ampère']);
  });

  it('offers the favourite and blames the service on a 503', async () => {
    await renderPicker(() => buildErrorResponse(503, 'service_unavailable'));

    expect(
      screen.getByRole('button', { name: /Pharmacie Zola/ }),
    ).toBeEnabled();
    expect(screen.getByText(/The problem is on our side/)).toBeOnTheScreen();
  });
});
