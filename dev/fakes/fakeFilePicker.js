/** Call `selectFile` to set what the next `pickFile` returns. Without it, the picker is cancelled. */
export function createFakeFilePickerService() {
  let selectedFile = null;

  return {
    /** Returns the file, whose `isReleased` becomes true on release. `overrides` replaces its fields. */
    selectFile(text, overrides) {
      const file = {
        byteCount: new TextEncoder().encode(text).length,
        isReleased: false,
        readText: async () => text,
        release() {
          file.isReleased = true;
        },
        ...overrides,
      };
      selectedFile = file;
      return file;
    },

    async pickFile() {
      const file = selectedFile;
      selectedFile = null;
      return file;
    },
  };
}
