import { screen } from '@testing-library/react-native';

import { buildPharmacyDetail } from '../../../support/builders/pharmacies';
import { buildPharmacist } from '../../../support/builders/users';
import { pressButton, renderApp, typeText } from '../../../support/renderApp';

const PHARMACY = buildPharmacyDetail();

const typeNumber = async (text, updateStaffPharmacy = PHARMACY) => {
  const phone = await renderApp({
    user: buildPharmacist(),
    route: 'StaffPharmacy',
    handlers: { getStaffPharmacy: PHARMACY, updateStaffPharmacy },
  });
  await pressButton(/Phone/);
  await typeText('Phone number', text);
  return phone;
};

it('saves the number without its outer spaces', async () => {
  const { api } = await typeNumber(' 04 65 71 00 01 ');

  await pressButton('Save');

  expect(api.getRequests('updateStaffPharmacy')).toMatchObject([
    { body: { phone: '04 65 71 00 01' } },
  ]);
});

it('shows a refusal beside the field', async () => {
  const body = { code: 'validation_failed', fields: { phone: 'invalid' } };
  await typeNumber(
    '12',
    () => new Response(JSON.stringify(body), { status: 422 }),
  );

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter a number like/);
});

it('keeps the text when it is closed and reopened', async () => {
  await typeNumber('04 65');

  await pressButton('Close');
  await pressButton(/Phone/);

  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('04 65');
});
