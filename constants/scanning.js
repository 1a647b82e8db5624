/** A payload counts again only this long after it was accepted… */
export const REPEAT_AFTER_MS = 3000;

/** …and only once it has been out of view for this long. */
export const OUT_OF_VIEW_MS = 1000;

/** How long a resumed camera may take to see again what it was pointing at. */
export const CAMERA_RESTART_MS = 2000;

/** Zoom is a share of the camera's range, whose far end is too grainy to read a code. */
export const MAX_ZOOM = 0.6;
export const ZOOM_STEP = 0.15;

/** The long sides, in pixels, at which a picture is searched before its full size. */
export const GLANCE_PX = 480;
export const FIRST_LOOK_PX = 960;
export const SECOND_LOOK_PX = 2000;

/** A large picture's likeliest spots are read at about this many pixels square. */
export const SPOT_PX = 520;

/** At full size a picture is searched in overlapping tiles, so that the search can be cancelled. */
export const TILE_PX = 1400;
export const TILE_OVERLAP_PX = 300;

/** A barcode in a picture is believed when this many scan lines agree on it… */
export const LINES_TO_TRUST = 4;

/** …and when they are this many times those of any other value read in the same place. */
export const LEAD_OVER_RIVAL = 3;
