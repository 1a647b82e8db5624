/** A payload counts again only this long after it was accepted… */
export const REPEAT_AFTER_MS = 3000;

/** …and only once it has been out of view for this long. */
export const OUT_OF_VIEW_MS = 1000;

/** How long a resumed camera may take to see again what it was pointing at. */
export const CAMERA_RESTART_MS = 2000;

/** Zoom is a share of the camera's range, whose far end is too grainy to read a code. */
export const MAX_ZOOM = 0.6;
export const ZOOM_STEP = 0.15;
