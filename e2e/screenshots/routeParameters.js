// Every route of the app, with a function from the signed-in user's API client to parameters
// that show it with seed data. `__tests__/navigation/routeScreenshots.test.js` keeps it complete.

const noParameters = () => ({});

const getFirstItem = async (api, route) => (await api.get(route)).items[0];

/** Passes the id of the first item of `route` as the parameter `name`. */
const passFirstId = (name, route) => async api => ({
  [name]: (await getFirstItem(api, route)).id,
});

/** Passes the first item of `route` as the parameter `name`. */
const passFirstItem = (name, route) => async api => ({
  [name]: await getFirstItem(api, route),
});

const getFavourite = async api =>
  (await api.get('/home-summary')).favouritePharmacy;

const passFavourite = async api => {
  const { id, name } = await getFavourite(api);
  return { pharmacyId: id, pharmacyName: name };
};

/** A route that shows one record has no empty state. */
export const needsRecord = getParams =>
  getParams !== noParameters && getParams !== passFavourite;

/** Also passes the id of the first item of the favourite pharmacy's `collection`. */
const passFavouriteItemId = (name, collection) => async api => {
  const params = await passFavourite(api);
  const { id } = await getFirstItem(
    api,
    `/pharmacies/${params.pharmacyId}/${collection}`,
  );
  return { ...params, [name]: id };
};

const passSubmission = async api => {
  const { id, profileId, pageCount } = await getFirstItem(
    api,
    '/prescriptions?status=stored',
  );
  return {
    submission: { origin: 'stored', prescriptionId: id, profileId, pageCount },
    pharmacy: await getFavourite(api),
  };
};

const getLoyaltyCard = async api =>
  (await api.get('/home-summary')).loyaltyCard;

const passCredentials = () => ({
  email: 'camille@example.com',
  password: 'unused',
  code: '123456',
});

export const SIGNED_OUT_ROUTE_PARAMETERS = {
  Welcome: noParameters,
  SignIn: noParameters,
  SignUp: noParameters,
  VerifyEmail: passCredentials,
  ForgotPassword: passCredentials,
  ResetCode: passCredentials,
  ResetPassword: passCredentials,
  ResetComplete: passCredentials,
  LegalText: () => ({ document: 'terms' }),
};

export const PATIENT_ROUTE_PARAMETERS = {
  AccessLog: noParameters,
  Account: noParameters,
  AdviceArticle: passFavouriteItemId('adviceId', 'advice'),
  AdviceList: passFavourite,
  AppointmentDetail: passFirstId('appointmentId', '/appointments'),
  AppointmentList: noParameters,
  Booking: passFavouriteItemId('serviceId', 'services'),
  Cart: passFavourite,
  ChangePassword: noParameters,
  ConfirmSend: passSubmission,
  ConsentHistory: noParameters,
  DeleteAccount: noParameters,
  Devices: noParameters,
  ExportData: noParameters,
  HealthRecordForm: async api => ({
    type: 'treatment',
    profileId: (await getFirstItem(api, '/profiles')).id,
  }),
  ImageViewer: async api => {
    const { id, firstPageId } = await getFirstItem(api, '/prescriptions');
    return {
      sources: [
        {
          endpointName: 'getPrescriptionPage',
          args: { prescriptionId: id, pageId: firstPageId },
        },
      ],
    };
  },
  LegalDocument: () => ({ document: 'privacy' }),
  LoyaltyCard: passFavourite,
  LoyaltyCards: noParameters,
  MessageCamera: noParameters,
  Notifications: noParameters,
  NotificationSettings: noParameters,
  PharmacyDetail: passFavourite,
  PharmacyPicker: passSubmission,
  PrescriptionDetail: passFirstId(
    'prescriptionId',
    '/prescriptions?status=ready',
  ),
  Product: passFavouriteItemId('productId', 'products'),
  ProfileForm: passFirstId('profileId', '/profiles'),
  Profiles: noParameters,
  Renewal: async api => {
    const { id } = await getFirstItem(api, '/prescriptions?status=collected');
    return {
      prescriptionId: id,
      isSent: true,
      validUntil: null,
      renewalWeeks: 4,
    };
  },
  Reschedule: passFirstItem('appointment', '/appointments'),
  Reservation: passFirstId('reservationId', '/reservations'),
  Reservations: noParameters,
  ScanCamera: noParameters,
  ScanReview: noParameters,
  Sharing: noParameters,
  Shop: passFavourite,
  Thread: passFavourite,
  Today: noParameters,
  Voucher: async api => ({
    ...(await passFavourite(api)),
    voucherId: (await getLoyaltyCard(api)).vouchers[0].id,
  }),
};

/** These functions also receive the API client of the seed's main patient. */
export const STAFF_ROUTE_PARAMETERS = {
  AdviceEditor: passFirstItem('advice', '/staff/advice'),
  BlockPeriod: async api => ({
    date: (await api.get('/staff/pharmacy')).today,
  }),
  OpeningExceptionEditor: noParameters,
  OpeningExceptionList: noParameters,
  OpeningHoursEditor: api => api.get('/staff/pharmacy'),
  ProductEditor: passFirstItem('product', '/staff/products'),
  RewardEditor: async api => {
    const { id } = await api.get('/staff/pharmacy');
    return passFirstItem('reward', `/pharmacies/${id}/rewards`)(api);
  },
  SavedReplies: noParameters,
  SavedReplyForm: passFirstItem('reply', '/staff/saved-replies'),
  ScanCode: noParameters,
  ServiceEditor: passFirstItem('service', '/staff/services'),
  ServiceList: noParameters,
  StaffAdviceList: noParameters,
  StaffAppointment: (_api, patientApi) =>
    passFirstId('appointmentId', '/appointments')(patientApi),
  StaffMember: async (_api, patientApi) => ({
    accountId: (await getLoyaltyCard(patientApi)).id,
  }),
  StaffPrescription: passFirstId(
    'prescriptionId',
    '/staff/prescriptions?status=in_preparation',
  ),
  StaffProduct: passFirstId('productId', '/staff/products'),
  StaffProducts: noParameters,
  StaffReservation: passFirstId(
    'reservationId',
    '/staff/reservations?status=requested',
  ),
  StaffRewards: noParameters,
  StaffThread: passFirstId('threadId', '/staff/threads'),
  StaffVoucher: async (_api, patientApi) => ({
    voucherId: (await getLoyaltyCard(patientApi)).vouchers[0].id,
  }),
  TemplateEditor: passFirstItem('service', '/staff/services'),
};
