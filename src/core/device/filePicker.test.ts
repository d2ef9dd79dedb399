import { createFakeDisk, PLATFORMS } from './testing/fakeDisk';
import { loadWith } from './testing/loadWith';

const UTF16_SURVEY = Buffer.from('\ufeff0,10.000\r\n', 'utf16le');

describe.each(PLATFORMS)('picking a file on %s', platform => {
  /** The picker behaves as the source of @react-native-documents/picker does. Its addresses cannot be read directly. */
  async function setUp(content: Buffer | null, details = {}) {
    const disk = createFakeDisk(platform);
    const uri = platform === 'android' ? 'content://downloads/7' : 'file:///inbox/site%20levels.csv';
    const picker = {
      errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
      isErrorWithCode: error => 'code' in error,
      pick: jest.fn(async () => [{ uri, name: 'site levels.csv', size: content?.length ?? 1, ...details }]),
      keepLocalCopy: jest.fn(async ({ files: [{ fileName }] }) => {
        if (!content) return [{ status: 'error', copyError: 'The file is not available offline' }];
        if (platform === 'android' && !content.length) return [{ status: 'error', copyError: 'No data was copied' }];
        const path = `${disk.cache}/unique/${fileName}`;
        disk.folders.add(`${disk.cache}/unique`);
        disk.write(path, content);
        return [{ status: 'success', localUri: `file://${encodeURI(path)}` }];
      }),
    };
    const fakes = { '@dr.pogodin/react-native-fs': () => disk.library, '@react-native-documents/picker': () => picker };
    const { pickFile } = await loadWith(fakes, () => import('./filePicker'));
    return { pickFile, picker, disk };
  }

  it('gives the name and size without copying the file', async () => {
    const { pickFile, picker } = await setUp(UTF16_SURVEY);
    expect(await pickFile()).toMatchObject({ name: 'site levels.csv', size: UTF16_SURVEY.length });
    expect(picker.keepLocalCopy).not.toHaveBeenCalled();
  });

  it.each([
    ['a UTF-16 file', UTF16_SURVEY, {}],
    ['an empty file', Buffer.alloc(0), {}],
    ['a file whose provider gives no name or size', UTF16_SURVEY, { name: null, size: null }],
  ])('measures and reads %s exactly, and leaves no copy', async (_, content, details) => {
    const { pickFile, disk } = await setUp(content, details);
    const file = await pickFile();
    expect(file).toMatchObject({ name: expect.any(String), size: content.length });
    expect([...(await file.read())]).toEqual([...content]);
    expect(disk.files.size).toBe(0);
    expect(disk.folders).not.toContain(`${disk.cache}/unique`);
  });

  it('rejects the read when the file cannot be copied', async () => {
    const { pickFile } = await setUp(null);
    await expect((await pickFile()).read()).rejects.toThrow('not available offline');
  });

  it('gives null when the user cancels, and rejects on any other error', async () => {
    const { pickFile, picker } = await setUp(UTF16_SURVEY);
    picker.pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
    expect(await pickFile()).toBeNull();
    picker.pick.mockRejectedValueOnce({ code: 'ASYNC_OP_IN_PROGRESS' });
    await expect(pickFile()).rejects.toEqual({ code: 'ASYNC_OP_IN_PROGRESS' });
  });
});
