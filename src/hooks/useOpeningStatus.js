import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { invalidatePharmacies } from '../api/pharmacies';
import useIsExpired from './useIsExpired';

/** Returns the opening status of `pharmacy`. From its `validUntil` on, returns null and refetches it. */
const useOpeningStatus = ({ openingStatus }) => {
  const dispatch = useDispatch();
  const isExpired = useIsExpired(openingStatus.validUntil);

  useEffect(() => {
    if (!isExpired) {
      return;
    }
    const refetchStatus = () => dispatch(invalidatePharmacies());
    refetchStatus();
    // The first refetch can fail, or return the same status when the phone's clock is ahead.
    const intervalId = setInterval(refetchStatus, millisecondsInMinute);
    return () => clearInterval(intervalId);
  }, [dispatch, isExpired]);

  return isExpired ? null : openingStatus;
};

export default useOpeningStatus;
