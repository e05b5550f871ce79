import useOpeningStatus from '../../../hooks/useOpeningStatus';
import { formatCollectionHours } from '../../../utils/openingStatus';

const CollectionHours = ({ pharmacy, fallback }) => {
  const status = useOpeningStatus(pharmacy);

  return (status && formatCollectionHours(status)) ?? fallback;
};

export default CollectionHours;
