import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import { useContext, useId, useLayoutEffect } from 'react';
import { SheetHostContext } from './SheetProvider';

/**
 * Renders `children` in SheetProvider, with the navigation and route of the owning
 * screen. Screen readers reach only the last portal that has `isActive`.
 */
const SheetPortal = ({ isActive, children }) => {
  const id = useId();
  const host = useContext(SheetHostContext);
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);

  // A layout effect updates the host before the frame is drawn.
  useLayoutEffect(() => {
    const content = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          {children}
        </NavigationRouteContext>
      </NavigationContext>
    );
    host.setLayer({ id, isActive, content });
  }, [host, id, isActive, navigation, route, children]);

  useLayoutEffect(() => () => host.removeLayer(id), [host, id]);

  return null;
};

export default SheetPortal;
