import { randomUUID } from 'node:crypto';

import { saveDraft } from '../../src/sync/drafts';
import { addPages, discardScan } from '../../src/sync/scanPages';
import { buildPrescription } from './builders/prescriptions';
import { SELF_PROFILE } from './builders/profiles';
import { advanceTime } from './startStore';

export const UPLOAD_HANDLERS = {
  createPrescription: ({ body }) =>
    buildPrescription({ id: body.id, status: 'stored', pages: [] }),
  uploadPrescriptionPage: { id: randomUUID(), storagePath: 'key' },
  sendPrescription: buildPrescription(),
};

/** Saves a draft whose page `n` holds the single byte `n`, and resolves its prescription id. */
export const queueScan = async (
  phone,
  store,
  { pageCount = 1, ...fields } = {},
) => {
  const prescriptionId = randomUUID();
  const images = Array.from({ length: pageCount }, (_value, index) =>
    phone.adapters.temporaryFiles.createImage(Uint8Array.of(index + 1)),
  );
  await store.dispatch(addPages(images));
  await store.dispatch(
    saveDraft({
      prescriptionId,
      profileId: SELF_PROFILE.id,
      title: null,
      note: null,
      pharmacy: { id: randomUUID(), name: 'Pharmacie des Terreaux' },
      ...fields,
    }),
  );
  await store.dispatch(discardScan());
  await advanceTime();
  return prescriptionId;
};
