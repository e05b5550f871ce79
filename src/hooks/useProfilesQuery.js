import { useSelector } from 'react-redux';

import { useListProfilesQuery } from '../api/profiles';
import { selectProfiles } from '../redux/selectors/profiles';

/** A query result whose `currentData` is the account's profiles, queued edits included. */
const useProfilesQuery = () => {
  const query = useListProfilesQuery();
  const profiles = useSelector(selectProfiles);

  return { ...query, currentData: profiles };
};

export default useProfilesQuery;
