import { screen } from '@testing-library/react-native';

import {
  buildOpeningException,
  buildPharmacyDetail,
} from '../../../support/builders/pharmacies';
import { buildPharmacist } from '../../../support/builders/users';
import { pressButton, renderApp } from '../../../support/renderApp';

it('returns to the list without a deleted exception', async () => {
  const exception = buildOpeningException();
  const { api } = await renderApp({
    user: buildPharmacist(),
    route: 'OpeningExceptionList',
    handlers: {
      getStaffPharmacy: buildPharmacyDetail({ openingExceptions: [exception] }),
    },
  });
  await pressButton(/Stocktaking/);
  api.setHandlers({
    deleteOpeningException: () => undefined,
    getStaffPharmacy: buildPharmacyDetail(),
  });

  await pressButton('Delete special hours');
  await pressButton('Delete');

  expect(api.getRequests('deleteOpeningException')).toMatchObject([
    { params: { exceptionId: exception.id } },
  ]);
  expect(screen.getByText('No special hours planned')).toBeOnTheScreen();
});
