import { generatedApi } from './generated/endpoints';

const DOSE_LOG_TAGS = [{ type: 'HealthRecord', id: 'doseLogs' }];

const healthRecordsApi = generatedApi.enhanceEndpoints({
  endpoints: { listDoseLogs: { providesTags: DOSE_LOG_TAGS } },
});
const { endpoints } = healthRecordsApi;

export const { useListDoseLogsQuery } = healthRecordsApi;
export const { listDoseLogs, saveDoseLog } = endpoints;

export const healthRecordEventTags = {
  'dose:logged': () => DOSE_LOG_TAGS,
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
