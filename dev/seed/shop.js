const path = require('node:path');
const { createReservation } = require('../factories/shop');
const { runServerCommand } = require('../services/backend');
const { decodeUuid, encodeUuid } = require('../services/database');

const CATALOGUE_PATH = path.join(__dirname, 'products.csv');

/** Patient, status, age in minutes, and quantities by the product's external id. */
const RESERVATIONS = [
  ['camille', 'collected', 30_000, { 'nasal-spray': 1, lozenges: 2 }],
  ['jeanne', 'ready', 1500, { 'heat-patch': 2 }],
  ['camille', 'ready', 95, { 'hand-cream': 2, 'vitamin-d': 1 }],
  ['malik', 'preparing', 40, { 'sun-lotion': 1, plasters: 1 }],
  ['henri', 'requested', 22, { thermometer: 1, lozenges: 1 }],
  ['marie', 'requested', 6, { 'baby-bottle': 2 }],
];

const backdateReservation = async (database, { id }, ageMinutes) => {
  await database.query(
    `UPDATE reservations
     SET created_at = created_at - INTERVAL ? MINUTE,
         ready_at = ready_at - INTERVAL ? MINUTE,
         updated_at = updated_at - INTERVAL ? MINUTE
     WHERE id = ?`,
    [ageMinutes, ageMinutes, ageMinutes, encodeUuid(id)],
  );
  await database.query('DELETE FROM notifications WHERE target_id = ?', [
    encodeUuid(id),
  ]);
};

const seedShop = async ({ backend, database, patients, pharmacists }) => {
  for (const externalId of ['terreaux', 'canuts']) {
    await runServerCommand(backend, [
      'products',
      'import',
      CATALOGUE_PATH,
      `--pharmacy=${externalId}`,
    ]);
  }
  const pharmacist = pharmacists.sarah;
  const [rows] = await database.query(
    'SELECT id, external_id FROM products WHERE pharmacy_id = ?',
    [encodeUuid(pharmacist.pharmacyId)],
  );
  const products = Object.fromEntries(
    rows.map(row => [row.external_id, { id: decodeUuid(row.id) }]),
  );

  for (const [name, status, ageMinutes, quantities] of RESERVATIONS) {
    const lines = Object.entries(quantities).map(([externalId, qty]) => [
      products[externalId],
      qty,
    ]);
    const reservation = await createReservation({
      patient: patients[name],
      pharmacist,
      lines,
      status,
    });
    await backdateReservation(database, reservation, ageMinutes);
  }
};

module.exports = seedShop;
