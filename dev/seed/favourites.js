const seedFavourites = async ({ patients, pharmacies }) => {
  const favourites = [
    [patients.camille, pharmacies.terreaux],
    [patients.henri, pharmacies.terreaux],
    [patients.malik, pharmacies.canuts],
  ];
  await Promise.all(
    favourites.map(([patient, pharmacy]) =>
      patient.api.put('/account/favourite-pharmacy', {
        pharmacyId: pharmacy.id,
      }),
    ),
  );
};

module.exports = seedFavourites;
