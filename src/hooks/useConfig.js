import { createContext, useContext } from 'react';

export const ConfigContext = createContext(null);

/** Returns the entry file's `{ apiUrl, appVersion }`. */
const useConfig = () => useContext(ConfigContext);

export default useConfig;
