import { screen } from '@testing-library/react-native';

import {
  buildStaffPrescription,
  buildSummary,
} from '../../../support/builders/prescriptions';
import { buildPharmacist } from '../../../support/builders/users';
import { buildPage } from '../../../support/fakeApi';
import { renderApp, runAndSettle, typeText } from '../../../support/renderApp';

it('finds a ready prescription from the New tab', async () => {
  const row = buildSummary(buildStaffPrescription({ status: 'ready' }));
  await renderApp({
    user: buildPharmacist(),
    handlers: {
      listStaffPrescriptions: ({ params }) =>
        buildPage(params.status.includes('ready') ? [row] : []),
    },
  });

  await typeText('Patient name', 'odile');
  await runAndSettle();

  expect(
    screen.getByRole('button', { name: /Odile Martin/ }),
  ).toHaveTextContent(/Ready/);
});
