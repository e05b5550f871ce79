/** Returns the consent that shares `category` with the pharmacy, or undefined if it is not shared. */
export const findGrant = (consents, pharmacyId, category) =>
  consents.find(
    consent =>
      consent.pharmacyId === pharmacyId &&
      consent.category === category &&
      consent.granted,
  );
