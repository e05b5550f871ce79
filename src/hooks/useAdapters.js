import { createContext, useContext } from 'react';

export const AdaptersContext = createContext(null);

const useAdapters = () => useContext(AdaptersContext);

export default useAdapters;
