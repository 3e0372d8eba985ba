import NetInfo from '@react-native-community/netinfo';

// The default reachability check polls a Google URL. The app's own requests show whether its
// server is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** @type {import('../app/services').Network} */
export const network = {
  subscribe(listener) {
    // `isConnected` is null while the state is unknown, which must not disable editing.
    return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
};
