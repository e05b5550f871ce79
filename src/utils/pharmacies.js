import i18n from '../i18n';

const METERS_PER_KILOMETER = 1000;
// The position that the distance comes from is rounded to about 100 m.
const DISTANCE_STEP_METERS = 50;

export const formatAddress = ({ street, postcode, city }) =>
  `${street}, ${postcode}\u00A0${city}`;

/** "350 m", "1.4 km" or "28 km". */
export const formatDistance = meters => {
  const roundedMeters =
    Math.max(1, Math.round(meters / DISTANCE_STEP_METERS)) *
    DISTANCE_STEP_METERS;
  if (roundedMeters < METERS_PER_KILOMETER) {
    return i18n.t('pharmacies:distance.meters', { distance: roundedMeters });
  }
  const kilometers = meters / METERS_PER_KILOMETER;
  return i18n.t('pharmacies:distance.kilometers', {
    distance: Number(kilometers.toFixed(kilometers < 10 ? 1 : 0)),
  });
};
