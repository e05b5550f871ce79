import { createContext, useContext } from 'react';
import { lightTheme } from './themes';

export const ThemeContext = createContext(lightTheme);

const useTheme = () => useContext(ThemeContext);

export default useTheme;
