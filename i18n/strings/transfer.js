export const transfer = {
  en: { export: 'Export', importFile: 'Import a file' },
  sv: { export: 'Exportera', importFile: 'Importera en fil' },
};
