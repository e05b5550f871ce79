import { useSelector } from 'react-redux';

import { selectDoseLogs, selectTreatments } from '../redux/selectors/doses';
import { listDoses } from '../utils/doses';

/** Returns a function from a date to the family's doses on that date. */
const useDoseLookup = () => {
  const treatments = useSelector(selectTreatments);
  const logs = useSelector(selectDoseLogs);

  return date => listDoses(treatments, logs, date);
};

export default useDoseLookup;
