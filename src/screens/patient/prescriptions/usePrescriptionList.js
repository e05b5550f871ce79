import { useSelector } from 'react-redux';

import {
  OFFLINE_PRESCRIPTIONS_RECORD_KEY,
  usePagePrescriptionsInfiniteQuery,
} from '../../../api/prescriptions';
import { selectDrafts } from '../../../redux/selectors/drafts';
import { selectOfflineRecord } from '../../../redux/slices/offlineRecordsSlice';
import {
  CLOSED_STATUSES,
  IN_PROGRESS_STATUSES,
  mergeDrafts,
} from '../../../utils/prescriptions';

export const STATUS_GROUPS = {
  all: null,
  inProgress: IN_PROGRESS_STATUSES,
  stored: ['stored'],
  past: CLOSED_STATUSES,
};

/**
 * Returns the filtered rows, drafts first. The offline record stands in until the server answers.
 * `items` is undefined while there is nothing to show and the server has not answered.
 */
const usePrescriptionList = ({ statusGroup, profileId }) => {
  const statuses = STATUS_GROUPS[statusGroup];
  const query = usePagePrescriptionsInfiniteQuery({
    status: statuses?.join(','),
    profileId: profileId ?? undefined,
  });
  const record = useSelector(state =>
    selectOfflineRecord(state, OFFLINE_PRESCRIPTIONS_RECORD_KEY),
  );

  const matchesFilters = row =>
    (!profileId || row.profileId === profileId) &&
    (!statuses || statuses.includes(row.status));
  const drafts = useSelector(selectDrafts).filter(draft =>
    matchesFilters({ ...draft, status: draft.pharmacy ? 'sent' : 'stored' }),
  );

  if (query.currentData) {
    return {
      query,
      items: mergeDrafts(
        drafts,
        query.currentData.pages.flatMap(page => page.items),
      ),
    };
  }
  const items = mergeDrafts(drafts, record?.data.filter(matchesFilters) ?? []);
  return items.length > 0
    ? {
        query: {
          ...query,
          currentData: { pages: [] },
          savedAt: record?.savedAt,
        },
        items,
      }
    : { query };
};

export default usePrescriptionList;
