export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const GUTTER = 16;
export const RADIUS = { control: 8, card: 12, dialog: 16 } as const;
export const TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;
export const ROW_HEIGHT = 80;
export const TAB_BAR_HEIGHT = 60;
export const POSTER_WIDTH = 160;
export const FORM_MAX_WIDTH = 480;
export const SHEET_MAX_WIDTH = 560;
export const PAGE_MAX_WIDTH = 960;
/** Room at the end of a list, so that its last row can scroll clear of the floating mini-player. */
export const LIST_END_SPACE = 104;
