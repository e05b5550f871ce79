import { NavigationContext } from '@react-navigation/native';
import {
  useContext,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { durations } from '../../styles/metrics';
import SheetPanel from './SheetPanel';
import SheetPortal from './SheetPortal';

/**
 * `children` are mounted only while the sheet is on screen. The backdrop, a drag,
 * Android's back button and leaving the owning screen all call `onClose`.
 */
const BottomSheet = ({ isVisible, title, onClose, children }) => {
  const navigation = useContext(NavigationContext);
  const [isMounted, setIsMounted] = useState(false);
  const closeSheet = useEffectEvent(() => onClose());

  // The owner often clears the sheet's data as it closes, so the exit shows the last content.
  const lastContentRef = useRef(null);
  useLayoutEffect(() => {
    if (isVisible) {
      lastContentRef.current = { title, children };
    }
  });

  useLayoutEffect(() => {
    if (isVisible && !isMounted) {
      Keyboard.dismiss();
      setIsMounted(true);
    }
    if (!isVisible && isMounted) {
      const timeoutId = setTimeout(() => setIsMounted(false), durations.medium);
      return () => clearTimeout(timeoutId);
    }
  }, [isVisible, isMounted]);

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    const backSubscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        closeSheet();
        return true;
      },
    );
    const removeBlurListener = navigation?.addListener('blur', () =>
      closeSheet(),
    );
    return () => {
      backSubscription.remove();
      removeBlurListener?.();
    };
  }, [isVisible, navigation]);

  if (!isMounted) {
    return null;
  }

  const content = isVisible ? { title, children } : lastContentRef.current;

  return (
    <SheetPortal isActive={isVisible}>
      <SheetPanel isOpen={isVisible} onClose={onClose} {...content} />
    </SheetPortal>
  );
};

export default BottomSheet;
