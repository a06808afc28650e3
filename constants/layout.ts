export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { small: 8, control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const PAGE_GUTTER = SPACING.lg;
export const CARD_GAP = SPACING.md;
export const CARD_SHADOW = '0 4px 12px rgba(0, 0, 0, 0.08)';
export const TOAST_SHADOW = '0 6px 20px rgba(0, 0, 0, 0.22)';
export const SELECTED_BORDER_WIDTH = 1.5;
export const MIN_TARGET_SIZE = 44;
/** The minimum height of a list row, a block button and a tab's header. */
export const ROW_HEIGHT = 52;
export const HEADER_HEIGHT = 60;
export const TAB_BAR_HEIGHT = 60;
export const TRANSITION_DURATION_MS = 180;
