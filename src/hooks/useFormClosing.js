import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** Returns `[isClosing, closeScreen]`. Going back waits for the render that switches DiscardGuard off. */
const useFormClosing = () => {
  const navigation = useNavigation();
  const [isClosing, setIsClosing] = useState(false);

  useEffect(() => {
    if (isClosing) {
      navigation.goBack();
    }
  }, [isClosing, navigation]);

  return [isClosing, () => setIsClosing(true)];
};

export default useFormClosing;
