/**
 * `sharedFiles` holds the `{ fileName, mimeType, text }` of every export since the last
 * `deleteExports`. Set `isFailing` to make `shareTextFile` reject.
 */
export function createFakeFileService() {
  const service = {
    isFailing: false,
    sharedFiles: [],

    async shareTextFile({ fileName, mimeType, chunks }) {
      if (service.isFailing) throw new Error(`the fake file service rejected ${fileName}`);
      let text = '';
      for await (const chunk of chunks) text += chunk;
      service.sharedFiles.push({ fileName, mimeType, text });
    },

    async deleteExports() {
      service.sharedFiles = [];
    },
  };
  return service;
}
