import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createFileService } from './files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const files = createFileService();

async function shareChunks(chunks) {
  await files.shareTextFile({ fileName: 'Class.csv', mimeType: 'text/csv', chunks });
  return new File(shareAsync.mock.lastCall[0]);
}

describe('the file service', () => {
  it('shares the file under its name and type', async () => {
    await shareChunks(['text']);

    expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^file:.*\/Class\.csv$/), {
      mimeType: 'text/csv',
    });
  });

  it('appends the chunks of an async iterable in order', async () => {
    async function* generateChunks() {
      yield 'José ';
      yield '🦊';
    }
    const file = await shareChunks(generateChunks());

    expect(await file.text()).toBe('José 🦊');
  });

  it('replaces an earlier export of the same name', async () => {
    await shareChunks(['first']);
    const file = await shareChunks(['second']);

    expect(await file.text()).toBe('second');
  });

  it('deletes earlier exports', async () => {
    const file = await shareChunks(['text']);
    await files.deleteExports();

    expect(file.exists).toBe(false);
  });

  it('resolves when there is no export to delete', async () => {
    await files.deleteExports();

    await expect(files.deleteExports()).resolves.toBeUndefined();
  });
});
