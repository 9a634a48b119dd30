export function createTestImportServices() {
  return {};
}
