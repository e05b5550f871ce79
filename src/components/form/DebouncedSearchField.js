import { useEffect, useEffectEvent, useState } from 'react';
import useDebouncedValue from '../../hooks/useDebouncedValue';
import SearchField from './SearchField';

/** Owns the typed text, so a keystroke re-renders only the field. `onSearch` receives it trimmed, after a pause. */
const DebouncedSearchField = ({ onSearch, ...fieldProps }) => {
  const [text, setText] = useState('');
  const search = useDebouncedValue(text.trim());
  const reportSearch = useEffectEvent(onSearch);

  useEffect(() => {
    reportSearch(search);
  }, [search]);

  return <SearchField value={text} onChangeText={setText} {...fieldProps} />;
};

export default DebouncedSearchField;
