export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };

export const RADIUS = { badge: 6, chip: 8, button: 12, field: 14, card: 16, pill: 22, sheet: 24 };

export const SHADOW = {
  card: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.05)' },
  row: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.1)' },
  floating: { boxShadow: '0 4px 16px rgba(0, 0, 0, 0.22)' },
};

export const TOUCH_TARGET = 44;

/** The floating tab bar, above the bottom safe area. */
export const TAB_BAR_HEIGHT = 60;

/** Content stays this wide at most, for wide browser windows. */
export const MAX_PAGE_WIDTH = 640;
