export const spacing = {
  xxs: 4,
  xs: 6,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
};

export const radii = {
  badge: 6,
  tile: 8,
  input: 10,
  smallButton: 10,
  button: 14,
  notice: 14,
  card: 16,
  searchBar: 16,
  tripHeader: 18,
  sheet: 24,
  banner: 24,
  dialog: 24,
  round: 999,
};

export const sizes = {
  touchTarget: 44,
  button: { small: 44, medium: 52, large: 56 },
  searchBar: 48,
  input: 44,
  badge: 20,
  listRow: 52,
  iconDisc: 36,
  iconTile: 32,
  icon: { inline: 14, small: 18, medium: 20, large: 24 },
  sheetHandleArea: 20,
  dialogWidth: 318,
};

export const motion = {
  sheetSpring: { damping: 30, stiffness: 300, mass: 1 },
  pressScale: 0.97,
  pressMs: 100,
  selectionMs: 180,
  cameraMs: 500,
  ringMs: 400,
  skeletonMs: 1200,
  spinnerMs: 900,
  warningMs: 240,
  reducedFadeMs: 150,
};

/** Above this system font scale, side-by-side layouts stack. */
export const LARGE_FONT_SCALE = 1.15;

/** Below this window height, whatever covers a map takes its compact layout. */
export const SHORT_WINDOW_HEIGHT = 760;
