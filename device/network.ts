import NetInfo from '@react-native-community/netinfo';

// NetInfo would otherwise probe an outside server to test the connection.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const isOnline = async () => (await NetInfo.fetch()).isConnected !== false;

export const onConnectionChange = (listener: (online: boolean) => void) =>
  NetInfo.addEventListener((state) => listener(state.isConnected !== false));
