export const SUBTEST_ICONS = {
  general: 'clipboard-text-outline',
  structure: 'shovel',
  infiltration: 'water',
};
