import { baseApi } from '../../api/baseApi';
import { recordSaved } from '../../api/offlineRecords';
import { profileDeleted } from '../../api/profiles';
import { buildRequest } from '../../api/requests';
import { listAllConsents } from '../../api/sharing';
import {
  HEALTH_REPLICA_KEY,
  selectHealthOutboxEntries,
  selectHealthReplica,
} from '../../redux/selectors/healthRecords';
import { entryRemoved } from '../../redux/slices/outboxSlice';

/** Responses can arrive out of order, so a record only replaces one with a lower `revision`. */
export const storeServerRecords =
  (records, replicaChanges) => (dispatch, getState) => {
    const replica = selectHealthReplica(getState());
    const itemsById = new Map(replica?.items.map(item => [item.id, item]));
    records
      .filter(
        ({ id, revision }) => revision > (itemsById.get(id)?.revision ?? 0),
      )
      .forEach(record => itemsById.set(record.id, record));
    const items = [...itemsById.values()];
    dispatch(
      recordSaved(HEALTH_REPLICA_KEY, { ...replica, ...replicaChanges, items }),
    );
  };

/** Covers a deletion whose socket event the phone missed. */
const removeProfileRecords = profileId => (dispatch, getState) => {
  selectHealthOutboxEntries(getState())
    .filter(({ payload }) => payload.profileId === profileId)
    .forEach(entry => dispatch(entryRemoved(entry.id)));
  if (
    selectHealthReplica(getState()).items.some(
      item => item.profileId === profileId,
    )
  ) {
    dispatch(profileDeleted(profileId));
  }
};

/**
 * The server read `serverTime` between `requestTime` and now. The previous offset moves only as far
 * as those bounds require, so a slow response does not make it less accurate.
 */
const estimateClockOffset = (serverTime, requestTime, previousOffsetMs = 0) =>
  Math.min(
    Math.max(previousOffsetMs, serverTime - Date.now()),
    serverTime - requestTime,
  );

const pullChanges = async (
  _args,
  { dispatch, getState },
  _options,
  baseQuery,
) => {
  const replica = selectHealthReplica(getState());
  const afterRevision = replica?.revision ?? 0;
  const requestTime = Date.now();
  const { data, error } = await baseQuery(
    buildRequest('listHealthRecordChanges', { afterRevision }),
  );
  if (error) {
    return { error };
  }

  const revision = data.items.at(-1)?.revision ?? afterRevision;
  const clockOffsetMs = estimateClockOffset(
    Date.parse(data.serverTime),
    requestTime,
    replica?.clockOffsetMs,
  );
  dispatch(storeServerRecords(data.items, { revision, clockOffsetMs }));
  data.deletedProfileIds.forEach(profileId =>
    dispatch(removeProfileRecords(profileId)),
  );
  return { data: revision };
};

const healthSyncApi = baseApi.injectEndpoints({
  endpoints: build => ({
    pullHealthRecords: build.query({
      queryFn: pullChanges,
      providesTags: ['HealthRecord'],
    }),
  }),
});

export const { usePullHealthRecordsQuery } = healthSyncApi;

/** Keeps the records of every profile, and the consents that share them, on the phone. */
export const syncHealthRecords = () => dispatch => {
  const subscriptions = [
    healthSyncApi.endpoints.pullHealthRecords,
    listAllConsents,
  ].map(endpoint => dispatch(endpoint.initiate()));
  return () =>
    subscriptions.forEach(subscription => subscription.unsubscribe());
};
