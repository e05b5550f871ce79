const fs = require('node:fs/promises');
const os = require('node:os');
const path = require('node:path');
const { runServerCommand } = require('../services/backend');
const { decodeUuid } = require('../services/database');
const { createUniqueSuffix } = require('./uniqueSuffix');

const convertToSnakeCase = name =>
  name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);

const formatCsvRow = values =>
  `${values.map(value => `"${String(value).replaceAll('"', '""')}"`).join(',')}\n`;

/** Imports the CSV file at `filePath`, and resolves every pharmacy's `{id, externalId, name}` by external id. */
const importPharmacies = async ({ backend, database }, filePath) => {
  await runServerCommand(backend, ['pharmacies', 'import', filePath]);
  const [rows] = await database.query(
    'SELECT id, external_id AS externalId, name FROM pharmacies',
  );
  return Object.fromEntries(
    rows.map(row => [row.externalId, { ...row, id: decodeUuid(row.id) }]),
  );
};

/**
 * Imports one pharmacy with a unique name. `fields` are CSV columns in camelCase; a known
 * `externalId` updates. `openingHours` is in OpenStreetMap syntax, or empty for none.
 */
const createPharmacy = async (context, { id: _id, ...fields } = {}) => {
  const suffix = createUniqueSuffix();
  const pharmacy = {
    externalId: suffix,
    name: `Pharmacie ${suffix}`,
    street: '8 place des Terreaux',
    postcode: '69001',
    city: 'Lyon',
    phone: '04 65 71 00 00',
    lat: 45.7674,
    lng: 4.8335,
    timezone: 'Europe/Paris',
    offersApp: true,
    loyaltyEnabled: true,
    openingHours: '24/7',
    ...fields,
  };
  const filePath = path.join(os.tmpdir(), `arnica-pharmacy-${suffix}.csv`);
  const columns = Object.keys(pharmacy).map(convertToSnakeCase);
  await fs.writeFile(
    filePath,
    formatCsvRow(columns) + formatCsvRow(Object.values(pharmacy)),
  );
  try {
    const pharmacies = await importPharmacies(context, filePath);
    return { ...pharmacy, ...pharmacies[pharmacy.externalId] };
  } finally {
    await fs.rm(filePath);
  }
};

module.exports = { createPharmacy, importPharmacies };
