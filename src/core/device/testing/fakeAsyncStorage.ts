/** Stands for @react-native-async-storage/async-storage. `delays` slows each of the next writes by so many ms. */
export function createFakeAsyncStorage() {
  const items = new Map<string, string>();
  const delays: number[] = [];
  const storage = {
    getItem: async key => items.get(key) ?? null,
    setItem: jest.fn(async (key, value) => {
      await new Promise(resolve => setTimeout(resolve, delays.shift()));
      items.set(key, value);
    }),
    removeItem: async key => void items.delete(key),
  };
  return { library: { createAsyncStorage: () => storage }, storage, items, delays };
}
