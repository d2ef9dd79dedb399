/**
 * Runs `load` afresh with these modules replaced, each by what its function returns when it is first imported.
 * A relative name is taken from this folder.
 */
export function loadWith<T>(fakes: Record<string, () => unknown>, load: () => Promise<T>): Promise<T> {
  jest.resetModules();
  for (const [name, create] of Object.entries(fakes)) jest.doMock(name, create);
  return load();
}
