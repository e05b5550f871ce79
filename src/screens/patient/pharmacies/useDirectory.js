import { useState } from 'react';

import useApproximatePosition from '../../../hooks/useApproximatePosition';

/** The search, filters and position that the list and the map share. */
const useDirectory = () => {
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState({});
  const { position, status: positionStatus } = useApproximatePosition();

  return {
    criteria: { ...filters, search: search || undefined },
    filters,
    hasFilters: Object.values(filters).some(Boolean),
    position,
    positionStatus,
    setFilters,
    setSearch,
  };
};

export default useDirectory;
