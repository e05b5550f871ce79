import account from './account.json';
import advice from './advice.json';
import agenda from './agenda.json';
import appointments from './appointments.json';
import auth from './auth.json';
import codes from './codes.json';
import common from './common.json';
import doses from './doses.json';
import health from './health.json';
import home from './home.json';
import legal from './legal.json';
import messaging from './messaging.json';
import loyalty from './loyalty.json';
import notifications from './notifications.json';
import offline from './offline.json';
import pharmacies from './pharmacies.json';
import prescriptions from './prescriptions.json';
import privacy from './privacy.json';
import products from './products.json';
import profiles from './profiles.json';
import reservations from './reservations.json';
import scan from './scan.json';
import sharing from './sharing.json';
import staffPrescriptions from './staffPrescriptions.json';

export default {
  account,
  advice,
  agenda,
  appointments,
  auth,
  codes,
  common,
  doses,
  health,
  home,
  legal,
  loyalty,
  messaging,
  notifications,
  offline,
  pharmacies,
  prescriptions,
  privacy,
  products,
  profiles,
  reservations,
  scan,
  sharing,
  staffPrescriptions,
};
