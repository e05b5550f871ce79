import { useState } from 'react';

import { getDirectoryRoom } from '../../../api/pharmacies';
import {
  useGetServiceAvailabilityQuery,
  useListAllSlotsQuery,
} from '../../../api/services';
import useRealtimeRoom from '../../../hooks/useRealtimeRoom';

/** The date and slot chosen for a service. The date starts as the first with a free slot. */
const useSlotSelection = (pharmacyId, serviceId) => {
  const [choicesByService, setChoicesByService] = useState({});
  const choice = choicesByService[serviceId] ?? {};
  const setChoice = newChoice =>
    setChoicesByService({ [serviceId]: newChoice });
  useRealtimeRoom(getDirectoryRoom(pharmacyId));

  const daysQuery = useGetServiceAvailabilityQuery(
    { serviceId },
    { skip: !serviceId, refetchOnMountOrArgChange: true },
  );
  const date =
    choice.date ??
    daysQuery.currentData?.days.find(day => day.freeSlotCount > 0)?.date;
  const slotsQuery = useListAllSlotsQuery(
    { serviceId, from: date, to: date },
    { skip: !date, refetchOnMountOrArgChange: true },
  );

  return {
    date,
    slot: choice.slot,
    daysQuery,
    slotsQuery,
    selectDate: newDate => setChoice({ date: newDate }),
    selectSlot: slot => setChoice({ date, slot }),
    clearSlot: () => setChoice({ date }),
  };
};

export default useSlotSelection;
