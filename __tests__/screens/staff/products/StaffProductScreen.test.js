import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { buildProduct } from '../../../support/builders/shop';
import { buildPharmacist } from '../../../support/builders/users';
import {
  pressButton,
  pressControl,
  renderApp,
} from '../../../support/renderApp';

const renderProduct = product =>
  renderApp({
    user: buildPharmacist(),
    route: 'StaffProduct',
    params: { productId: product.id },
    handlers: { getStaffProduct: product },
  });

it('offers a new photo once the photo is deleted', async () => {
  const product = buildProduct({ photoId: randomUUID() });
  const { api } = await renderProduct(product);
  api.setHandlers({
    deleteProductPhoto: () => undefined,
    getStaffProduct: buildProduct(),
  });

  await pressButton('Delete the photo');
  await pressButton('Delete');

  expect(api.getRequests('deleteProductPhoto')).toMatchObject([
    { params: { productId: product.id } },
  ]);
  expect(screen.getByText('Add a photo')).toBeOnTheScreen();
});

it.each([true, false])('switches isArchived to %s', async isArchived => {
  const { api } = await renderProduct(
    buildProduct({ isArchived: !isArchived }),
  );
  const product = buildProduct({ isArchived });
  api.setHandlers({ setProductArchived: product, getStaffProduct: product });

  await pressControl('switch', 'Archived');

  expect(api.getRequests('setProductArchived')).toMatchObject([
    { body: { isArchived } },
  ]);
  expect(screen.getByRole('switch', { checked: isArchived })).toBeOnTheScreen();
});
