export const MINI_VIDEO_WIDTH = 112;
export const MINI_MAX_WIDTH = 480;
/** Video sits on black in every theme. */
export const VIDEO_GROUND = '#000000';
/** Dark enough for small text over a white frame. */
export const COMMENT_SHADE = '#000000E0';
export const VIDEO_SHADE = '#00000099';
