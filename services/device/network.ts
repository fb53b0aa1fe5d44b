import NetInfo from '@react-native-community/netinfo';

export interface NetworkLink {
  connected: boolean;
  cellular: boolean;
}

// Left on, NetInfo polls a Google address. Whether our own server answers is what matters.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchNetwork(listener: (link: NetworkLink) => void): () => void {
  return NetInfo.addEventListener((state) =>
    listener({ connected: state.isConnected !== false, cellular: state.type === 'cellular' }),
  );
}
