import { loadWith } from './testing/loadWith';

it.each([
  ['text', '0\t10.000\n5\t9.850', '0\t10.000\n5\t9.850'],
  ['nothing', '', ''],
  ['a picture, on Android', 'null', ''],
])('reads a clipboard that holds %s', async (_, fromLibrary, text) => {
  const fakes = { '@react-native-clipboard/clipboard': () => ({ getString: async () => fromLibrary }) };
  const { readClipboard } = await loadWith(fakes, () => import('./clipboard'));
  expect(await readClipboard()).toBe(text);
});
