import { useSelector } from 'react-redux';

import { useListProfilesQuery } from '../api/profiles';
import { selectProfiles } from '../redux/selectors/profiles';
import { MAX_PROFILE_COUNT } from '../utils/profiles';

/** A query result whose `currentData` is the account's profiles, queued edits included. */
const useProfilesQuery = () => {
  const query = useListProfilesQuery({ limit: MAX_PROFILE_COUNT });
  const profiles = useSelector(selectProfiles);

  return { ...query, currentData: profiles };
};

export default useProfilesQuery;
