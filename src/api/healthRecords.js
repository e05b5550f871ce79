import { generatedApi } from './generated/endpoints';

const { endpoints } = generatedApi;

export const healthRecordEventTags = {
  'health:updated': () => ['HealthRecord'],
};

export const EDIT_ENDPOINTS_BY_TYPE = {
  treatment: {
    save: endpoints.saveTreatment,
    remove: endpoints.deleteTreatment,
  },
  allergy: { save: endpoints.saveAllergy, remove: endpoints.deleteAllergy },
  healthEntry: {
    save: endpoints.saveHealthEntry,
    remove: endpoints.deleteHealthEntry,
  },
};
