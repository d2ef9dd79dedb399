import fc from 'fast-check';
import { safeFileName } from './fileName';

it.each([
  ["St Mary's (plot 1.2) - front wall", "St Mary's (plot 1.2) - front wall"],
  ['Tŷ Gwyn 東壁', 'Tŷ Gwyn 東壁'],
  ['../../secrets', 'secrets'],
  ['a\\b:c*d?e"f<g>h|i\0j\nk\u202el', 'a b c d e f g h i j k l'],
  ['. . .hidden. ', 'hidden'],
  ['🧱\ud83d', 'Foundation report'],
  ['', 'Foundation report'],
])('names %j as %j', (title, name) => {
  expect(safeFileName(title)).toBe(name);
});

it('always gives a name that fits a file system and survives a URL', () => {
  const isUsable = fc.property(fc.string({ unit: 'binary', maxLength: 400, size: 'max' }), title => {
    const name = `${safeFileName(title)}.pdf`;
    expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
    expect(decodeURI(new URL(`file:///${encodeURI(name)}`).pathname.split('/').at(-1))).toBe(name);
  });
  fc.assert(isUsable, { seed: 1, examples: [['𠀀'.repeat(200)]] });
});
