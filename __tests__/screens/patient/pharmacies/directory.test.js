import { fireEvent, screen } from '@testing-library/react-native';

import PagedList from '../../../../src/components/PagedList';
import { buildHomeSummary } from '../../../support/builders/home';
import {
  buildOpeningStatus,
  buildPharmacy,
  buildPharmacyDetail,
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
      listPharmacyPins: buildPage(pharmacies),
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
  const renderMap = async (pharmacies, handlers) => {
    const phone = await renderDirectory(pharmacies);
    phone.api.setHandlers(handlers);
    await pressButton('Map');
    await runAndSettle(() =>
      fireEvent(screen.getByTestId('pharmacy-map'), 'layout', {
        nativeEvent: { layout: { width: 390, height: 560 } },
      }),
    );
    return phone;
  };

  const getPinParams = ({ api }) =>
    api.getRequests('listPharmacyPins').map(({ params }) => params);

  it('requests the pins of a wider area after a zoom out', async () => {
    const phone = await renderMap([buildPharmacy()]);

    await pressButton('Zoom out');

    expect(
      getPinParams(phone).map(({ west, east }) => [west, east].map(Number)),
    ).toEqual([
      [expect.closeTo(4.79), expect.closeTo(4.88)],
      [expect.closeTo(4.75), expect.closeTo(4.92)],
    ]);
  });

  it('shows no count while the pins are a sample', async () => {
    const pharmacies = [
      buildPharmacy(),
      buildPharmacy(),
      buildPharmacy({ lat: 48.85, lng: 2.35 }),
    ];

    await renderMap(pharmacies, {
      listPharmacyPins: buildPage(pharmacies, 'next'),
    });

    expect(
      screen.getAllByRole('button', { name: 'Pharmacies in this area' }),
    ).toHaveLength(2);
    expect(
      screen.getByText('Zoom in to see every pharmacy.'),
    ).toBeOnTheScreen();
  });

  it('loads every page of pins at the highest zoom', async () => {
    await renderMap([buildPharmacy()], {
      listPharmacyPins: ({ params }) =>
        buildPage([buildPharmacy()], params.cursor ? null : 'next'),
    });

    expect(
      screen.getByRole('button', { name: '2 pharmacies' }),
    ).toBeOnTheScreen();
  });

  it('offers a retry when the pins fail to load', async () => {
    const { api } = await renderMap([buildPharmacy()], {
      listPharmacyPins: () => buildErrorResponse(503, 'service_unavailable'),
    });
    api.setHandlers({ listPharmacyPins: buildPage([buildPharmacy()]) });

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Pharmacy' })).toBeOnTheScreen();
  });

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
