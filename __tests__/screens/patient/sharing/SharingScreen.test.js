import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';

import { buildPharmacy } from '../../../support/builders/pharmacies';
import { SELF_PROFILE } from '../../../support/builders/profiles';
import { buildPage, failConnection } from '../../../support/fakeApi';
import {
  pressButton,
  pressControl,
  renderApp,
} from '../../../support/renderApp';

const pharmacy = buildPharmacy();
const consent = {
  id: randomUUID(),
  ownerId: randomUUID(),
  pharmacyId: pharmacy.id,
  pharmacyName: pharmacy.name,
  category: 'allergies',
  granted: true,
  updatedAt: '2025-01-02T12:00:00Z',
};

const renderSharing = (consents, options) =>
  renderApp({
    route: 'Sharing',
    handlers: {
      listConsents: buildPage(consents),
      searchPharmacies: buildPage([pharmacy]),
    },
    ...options,
  });

it('starts with every category off for a newly chosen pharmacy', async () => {
  await renderSharing([]);

  await pressButton('Add a pharmacy');
  await pressButton(new RegExp(pharmacy.name));

  expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(3);
});

it('stays on and says so when a revocation cannot reach the server', async () => {
  await renderSharing([consent]);

  await pressControl('switch', 'Allergies');

  expect(screen.getByRole('switch', { name: 'Allergies' })).toBeChecked();
  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
});

it('shows a saved grant even when the refetch fails', async () => {
  const { api } = await renderSharing([], { params: { pharmacy } });
  api.setHandlers({ saveConsent: consent, listConsents: failConnection });

  await pressControl('switch', 'Allergies');

  expect(screen.getByText('Shared since 2 Jan 2025')).toBeOnTheScreen();
});

it('summarises sharing in the send confirmation and links to the toggles', async () => {
  const submission = {
    prescriptionId: randomUUID(),
    profileId: SELF_PROFILE.id,
    pageCount: 1,
  };
  await renderSharing([consent], {
    route: 'ConfirmSend',
    params: { pharmacy, submission },
  });
  expect(screen.getByText('Shared')).toBeOnTheScreen();
  expect(screen.getAllByText('Not shared')).toHaveLength(2);

  await pressButton('Change sharing');

  expect(screen.getByRole('switch', { name: 'Allergies' })).toBeChecked();
});
