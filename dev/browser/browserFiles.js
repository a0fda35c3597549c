/** Downloads the file that a phone would pass to its share sheet. */
export function createBrowserFileService() {
  return {
    async shareTextFile({ fileName, mimeType, chunks }) {
      const parts = [];
      for await (const chunk of chunks) parts.push(chunk);
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
      link.download = fileName;
      link.click();
      URL.revokeObjectURL(link.href);
    },

    async deleteExports() {},
  };
}
