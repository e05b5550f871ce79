import NetInfo from '@react-native-community/netinfo';
import { ignoreError } from '../utils/errors';
import { appState } from './appState';

// The default reachability check polls a third party. The app's own requests show whether the server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity = {
  subscribe: listener => {
    // `isConnected` is null while unknown, which must not hold requests back.
    const unsubscribeFromNetwork = NetInfo.addEventListener(state =>
      listener(state.isConnected !== false),
    );
    // NetInfo misses changes that happen in the background.
    const unsubscribeFromAppState = appState.subscribe(state => {
      if (state === 'active') {
        NetInfo.refresh().catch(ignoreError);
      }
    });

    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromAppState();
    };
  },
};
