export const TONE_ICONS = {
  good: 'check-circle',
  watch: 'eye',
  problem: 'alert',
  neutral: 'minus-circle-outline',
};
