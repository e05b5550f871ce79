const { randomUUID } = require('node:crypto');

const STAFF_STATUSES = ['preparing', 'ready', 'collected'];

const createProduct = (pharmacist, fields) =>
  pharmacist.api.put(`/staff/products/${randomUUID()}`, {
    name: 'Hand cream',
    category: 'skin_care',
    priceCents: 690,
    initialStock: 5,
    loyaltyEligible: true,
    ...fields,
  });

/** `lines` are `[product, qty]` pairs. `pharmacist` advances the reservation to `status`. */
const createReservation = async ({ patient, pharmacist, lines, status }) => {
  let reservation = await patient.api.post('/reservations', {
    id: randomUUID(),
    pharmacyId: pharmacist.pharmacyId,
    lines: lines.map(([product, qty]) => ({ productId: product.id, qty })),
  });
  const stepCount = STAFF_STATUSES.indexOf(status) + 1;
  for (const nextStatus of STAFF_STATUSES.slice(0, stepCount)) {
    reservation = await pharmacist.api.post(
      `/staff/reservations/${reservation.id}/status`,
      { status: nextStatus },
    );
  }
  return reservation;
};

const createReward = (pharmacist, title, costPoints) =>
  pharmacist.api.put(`/staff/rewards/${randomUUID()}`, { title, costPoints });

/** Joins the program of the pharmacist's pharmacy and records one purchase for each amount. */
const createLoyaltyCard = async ({
  patient,
  pharmacist,
  amountsCents = [],
}) => {
  const card = await patient.api.post(`/loyalty/${pharmacist.pharmacyId}`);
  for (const amountCents of amountsCents) {
    await pharmacist.api.post(`/staff/loyalty/${card.id}/purchases`, {
      id: randomUUID(),
      amountCents,
    });
  }
  return card;
};

const createVoucher = (patient, reward) =>
  patient.api.post(`/loyalty/${reward.pharmacyId}/redemptions`, {
    id: randomUUID(),
    rewardId: reward.id,
  });

module.exports = {
  createLoyaltyCard,
  createProduct,
  createReservation,
  createReward,
  createVoucher,
};
