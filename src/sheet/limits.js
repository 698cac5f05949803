export const MAX_ROW_COUNT = 200;
export const MAX_COL_COUNT = 50;
export const MAX_CELL_LENGTH = 2000;
export const MAX_TITLE_LENGTH = 80;

/** Maximum length of a stored image's long edge, in pixels. */
export const MAX_IMAGE_EDGE = 4000;

/** A cell is flagged when its confidence is strictly below the selected threshold. */
export const CONFIDENCE_THRESHOLDS = { low: 0.3, medium: 0.5, high: 0.7 };
