export function createPreviewImportServices() {
  return {};
}
