const { connectToDatabase } = require('../services/database');

/**
 * Each step receives the context and may return entries to add to it.
 * The context starts as `{backend, database}`; see dev/README.md for the rest.
 */
const SEED_STEPS = [
  require('./pharmacies'),
  require('./accounts'),
  require('./favourites'),
  require('./openingExceptions'),
  require('./advice'),
  require('./appointments'),
  require('./prescriptions'),
  require('./healthRecords'),
  require('./doses'),
  require('./renewals'),
  require('./shop'),
  require('./loyalty'),
  require('./notifications'),
  require('./messaging'),
];

const seedNetwork = async backend => {
  const context = {
    backend,
    database: await connectToDatabase(backend.databaseUrl),
  };
  try {
    for (const runStep of SEED_STEPS) {
      Object.assign(context, await runStep(context));
    }
  } finally {
    await context.database.end();
  }
};

module.exports = { seedNetwork };
