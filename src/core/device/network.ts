import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo polls a Google address. Any later `configure`, or a hook given settings, would start that again.
NetInfo.configure({ reachabilityShouldRun: () => false });

export async function isOnline(): Promise<boolean> {
  return (await NetInfo.refresh()).isConnected === true;
}
