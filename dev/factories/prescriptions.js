const { randomUUID } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const SPECIMEN_COUNT = 3;
const FORWARD_STATUSES = [
  'sent',
  'received',
  'in_preparation',
  'ready',
  'collected',
];

const getSpecimenPath = index =>
  path.join(
    __dirname,
    `../specimens/prescription-${(index % SPECIMEN_COUNT) + 1}.jpg`,
  );

/** Returns the statuses that a stored prescription goes through to reach `status`. */
const getStatusPath = status => {
  switch (status) {
    case 'stored':
      return [];
    case 'cancelled':
      return ['sent', 'cancelled'];
    case 'rejected':
      return ['sent', 'received', 'rejected'];
    default:
      if (!FORWARD_STATUSES.includes(status)) {
        throw new Error(`Unknown prescription status ${status}`);
      }
      return FORWARD_STATUSES.slice(0, FORWARD_STATUSES.indexOf(status) + 1);
  }
};

const openSpecimen = index =>
  fs.openAsBlob(getSpecimenPath(index), { type: 'image/jpeg' });

const buildPageForm = (order, image) => {
  const form = new FormData();
  form.append('order', order);
  form.append('file', image, 'page.jpg');
  return form;
};

/**
 * Creates a prescription, moves it to `status`, and resolves its detail.
 * Sending needs `pharmacy` or `pharmacist`; a status that staff set needs `pharmacist`.
 * Each page is the JPEG blob `image`, or by default a specimen.
 */
const createPrescription = async ({
  patient,
  profile = patient.profile,
  pharmacy,
  pharmacist,
  status = 'stored',
  pageCount = 1,
  firstSpecimenIndex = 0,
  image,
  title,
  note,
  rejectReason = 'The prescription has expired.',
}) => {
  const id = randomUUID();
  const route = `/prescriptions/${id}`;

  const applyStatus = nextStatus => {
    switch (nextStatus) {
      case 'sent':
        return patient.api.post(`${route}/send`, {
          pharmacyId: pharmacy?.id ?? pharmacist.pharmacyId,
          pageCount,
        });
      case 'cancelled':
        return patient.api.post(`${route}/cancel`);
      case 'rejected':
        return pharmacist.api.post(`/staff${route}/status`, {
          status: nextStatus,
          rejectReason,
        });
      default:
        return pharmacist.api.post(`/staff${route}/status`, {
          status: nextStatus,
        });
    }
  };

  await patient.api.post('/prescriptions', {
    id,
    profileId: profile.id,
    title,
    note,
  });
  for (let index = 0; index < pageCount; index += 1) {
    await patient.api.post(
      `${route}/pages`,
      buildPageForm(
        index + 1,
        image ?? (await openSpecimen(firstSpecimenIndex + index)),
      ),
    );
  }
  for (const nextStatus of getStatusPath(status)) {
    await applyStatus(nextStatus);
  }
  return patient.api.get(route);
};

module.exports = { createPrescription, getSpecimenPath };
