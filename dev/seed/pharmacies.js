const path = require('node:path');
const { importPharmacies } = require('../factories/pharmacies');

const seedPharmacies = async context => ({
  pharmacies: await importPharmacies(
    context,
    path.join(__dirname, 'pharmacies.csv'),
  ),
});

module.exports = seedPharmacies;
