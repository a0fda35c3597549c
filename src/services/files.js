import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

function getExportDirectory() {
  return new Directory(Paths.cache, 'exports');
}

/** Returns the `File` named `fileName` in the export directory, creating only the directory. */
export function getExportFile(fileName) {
  const directory = getExportDirectory();
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export function createFileService() {
  return {
    /**
     * Writes a UTF-8 file and opens the share sheet. A cancelled sheet resolves like a used one.
     * @param {string} options.fileName A result of `createFileName`.
     * @param {Iterable<string> | AsyncIterable<string>} options.chunks Appended one at a time, so
     *   the whole text is never in memory.
     */
    async shareTextFile({ fileName, mimeType, chunks }) {
      const file = getExportFile(fileName);
      file.create({ overwrite: true });
      for await (const chunk of chunks) file.write(chunk, { append: true });
      await shareAsync(file.uri, { mimeType });
    },

    /** Called at launch: the receiving app may still read a file after the share sheet closes. */
    async deleteExports() {
      const directory = getExportDirectory();
      if (directory.exists) directory.delete();
    },
  };
}
