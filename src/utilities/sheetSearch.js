const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Letters that Unicode normalisation does not decompose. */
const LETTER_FOLDS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' };
const FOLDED_LETTERS = new RegExp(`[${Object.keys(LETTER_FOLDS).join('')}]`, 'g');

function foldText(text) {
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(COMBINING_MARKS, '')
        .replace(FOLDED_LETTERS, (letter) => LETTER_FOLDS[letter]);
}

/**
 * Returns `searchSheets(query)`, which lists the sheets whose title contains every word of `query`,
 * ignoring case and accents. Titles are folded once, on the first non-empty query.
 */
export function createSheetSearch(sheets) {
    let foldedTitles = null;
    return function searchSheets(query) {
        const terms = foldText(query).split(/\s+/).filter(Boolean);
        if (terms.length === 0) return sheets;
        foldedTitles ??= sheets.map((sheet) => foldText(sheet.title));
        return sheets.filter((_, index) =>
            terms.every((term) => foldedTitles[index].includes(term)),
        );
    };
}
