export const NOT_ENOUGH_SPACE = {
    title: 'Not enough space',
    message: 'Free up some space on your phone, then try again.',
};

const DESCRIPTIONS = {
    WRITE_FAILED: NOT_ENOUGH_SPACE,
    SHEET_TOO_LARGE: {
        title: 'Too large to save',
        message: 'This scan holds more text than can be saved. Shorten or delete some rows.',
    },
    READ_FAILED: {
        title: 'Couldn’t open your scans',
        message: 'Nothing has been deleted. Try again, or restart your phone.',
    },
    SHEET_NOT_FOUND: {
        title: 'This scan is gone',
        message: 'It was deleted, or no text was found in its photo.',
    },
    UNREADABLE_IMAGE: {
        title: 'Only images can be read.',
        message: 'This file isn’t a picture that your phone can open. Try a photo or a screenshot.',
    },
};

const UNKNOWN_ERROR = { title: 'Something went wrong', message: 'Please try again.' };

/** Returns `{ title, message }` in the user's words for `error.code`, or `fallback`. */
export function describeError(error, fallback = UNKNOWN_ERROR) {
    return DESCRIPTIONS[error.code] ?? fallback;
}
