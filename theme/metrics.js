export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { small: 8, control: 14, card: 18, hero: 22, full: 999 };

export const sizes = {
  border: 1,
  iconSmall: 16,
  iconMedium: 20,
  icon: 24,
  iconLarge: 28,
  tile: 44,
  touchTarget: 48,
  button: 56,
  header: 60,
  tabBar: 64,
  drawing: 76,
  maxContentWidth: 640,
};

export const shadows = {
  card: '0px 3px 10px rgba(46, 25, 14, 0.05)',
  floating: '0px 8px 20px rgba(46, 25, 14, 0.28)',
};

export const motion = { pressMs: 90, pressScale: 0.97 };

/** Centres content in a column that stops growing on tablets. */
export const contentColumn = {
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  alignSelf: 'center',
};
