import { buildPharmacy } from './pharmacies';

const { id: pharmacyId, name: pharmacyName } = buildPharmacy();

const PRODUCT_ID = '00000000-0000-4000-8000-000000000801';
const RESERVATION_ID = '00000000-0000-4000-8000-000000000802';
const CREATED_AT = '2027-01-08T09:00:00Z';

export const buildProduct = overrides => ({
  id: PRODUCT_ID,
  pharmacyId,
  name: 'Hand cream',
  description: '',
  category: 'skin_care',
  priceCents: 690,
  stock: 20,
  loyaltyEligible: true,
  isArchived: false,
  photoId: null,
  ...overrides,
});

export const buildReservation = overrides => ({
  id: RESERVATION_ID,
  pharmacyId,
  pharmacyName,
  customerName: 'Camille Martin',
  status: 'requested',
  allowedStatuses: ['preparing', 'cancelled'],
  pickupCode: '7KP4M3XD',
  lines: [
    {
      reservationId: RESERVATION_ID,
      productId: PRODUCT_ID,
      name: 'Hand cream',
      priceCents: 690,
      qty: 2,
    },
  ],
  totalCents: 1380,
  cancelReason: null,
  createdAt: CREATED_AT,
  readyAt: null,
  collectBy: null,
  updatedAt: CREATED_AT,
  ...overrides,
});

export const buildLoyaltyCard = overrides => ({
  id: '00000000-0000-4000-8000-000000000803',
  pharmacyId,
  pharmacyName,
  firstName: 'Camille',
  lastName: 'Martin',
  points: 150,
  memberCode: '4TR9WHC3',
  vouchers: [],
  ...overrides,
});

export const buildPurchase = overrides => ({
  id: '00000000-0000-4000-8000-000000000804',
  delta: 23,
  reason: 'purchase',
  amountCents: 2380,
  rewardTitle: null,
  voidedEventId: null,
  isVoided: false,
  createdAt: CREATED_AT,
  ...overrides,
});

export const buildReward = overrides => ({
  id: '00000000-0000-4000-8000-000000000805',
  pharmacyId,
  title: 'Lip balm',
  costPoints: 100,
  ...overrides,
});
