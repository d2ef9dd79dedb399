import { loadWith } from './testing/loadWith';

// NetInfo's own JavaScript runs here, over a fake of its iOS module, since the probe lives in the JavaScript.
function withNativeState<T>(isConnected: boolean | null, load: () => Promise<T>) {
  const reactNative = {
    Platform: { OS: 'ios' },
    NativeModules: { RNCNetInfo: { configure() {}, getCurrentState: async () => ({ type: 'wifi', isConnected }) } },
    NativeEventEmitter: class {
      addListener = () => ({ remove() {} });
    },
  };
  return loadWith({ 'react-native': () => reactNative }, load);
}

let request: jest.SpyInstance;

beforeEach(() => {
  jest.useFakeTimers();
  request = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(null, { status: 204 }));
});

afterEach(() => {
  jest.clearAllTimers();
  request.mockRestore();
});

it('would see the probe, if NetInfo were left alone', async () => {
  const { default: NetInfo } = await withNativeState(true, () => import('@react-native-community/netinfo'));
  await NetInfo.refresh();
  expect(request).toHaveBeenCalledWith(expect.stringContaining('google'), expect.anything());
});

it('makes no request, at first use or later', async () => {
  const { isOnline } = await withNativeState(true, () => import('./network'));
  expect(await isOnline()).toBe(true);
  await jest.advanceTimersByTimeAsync(10 * 60_000);
  expect(request).not.toHaveBeenCalled();
});

it.each([false, null])('is offline when the connection is %s', async isConnected => {
  const { isOnline } = await withNativeState(isConnected, () => import('./network'));
  expect(await isOnline()).toBe(false);
});
