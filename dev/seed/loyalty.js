const {
  createLoyaltyCard,
  createReward,
  createVoucher,
} = require('../factories/shop');

const EVENT_INTERVAL_HOURS = 9 * 24 + 1;

const seedLoyalty = async ({ database, patients, pharmacists }) => {
  const pharmacist = pharmacists.sarah;
  const reward = await createReward(pharmacist, 'Free lip balm', 100);
  await createReward(pharmacist, '€10 off skin care', 200);
  await createLoyaltyCard({
    patient: patients.camille,
    pharmacist,
    amountsCents: [12_640, 8390, 4115, 2380],
  });
  await createVoucher(patients.camille, reward);

  const [events] = await database.query(
    'SELECT id FROM loyalty_events ORDER BY created_at DESC',
  );
  for (const [index, { id }] of events.entries()) {
    await database.query(
      'UPDATE loyalty_events SET created_at = created_at - INTERVAL ? HOUR WHERE id = ?',
      [index * EVENT_INTERVAL_HOURS, id],
    );
  }
  await database.query(
    "DELETE FROM notifications WHERE kind = 'loyalty_balance'",
  );
};

module.exports = seedLoyalty;
