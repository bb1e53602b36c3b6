import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../types';

// The default reachability check polls a Google host. configure() removes
// existing listeners, so it runs once, before the first subscription.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  // An unknown state (null) counts as connected, so that the request decides.
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected ?? true)),
};
