/** The picker is cancelled unless a test mocks it. `incomingFiles.emitFile` acts as another app. */
export function createTestImportServices() {
  const listeners = new Set();
  return {
    documentPicker: { pickFile: jest.fn(async () => null) },
    incomingFiles: {
      takeInitialFile: jest.fn(async () => null),
      addListener(onFile) {
        listeners.add(onFile);
        return () => listeners.delete(onFile);
      },
      emitFile: (source) => listeners.forEach((onFile) => onFile(source)),
    },
  };
}
