/** Calls `onChange` when connectivity changes and when the app returns from the background. */
export const watchConnection =
  onChange =>
  (_dispatch, _getState, { adapters }) => {
    let wasOnline = true;
    let wasInBackground = false;

    const unsubscribeConnectivity = adapters.connectivity.subscribe(
      isOnline => {
        // NetInfo can be wrong in both directions, so "offline" also triggers an attempt.
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          onChange();
        }
      },
    );
    const unsubscribeAppState = adapters.appState.subscribe(appState => {
      if (appState === 'background') {
        wasInBackground = true;
      } else if (appState === 'active' && wasInBackground) {
        wasInBackground = false;
        onChange();
      }
    });

    return () => {
      unsubscribeConnectivity();
      unsubscribeAppState();
    };
  };
