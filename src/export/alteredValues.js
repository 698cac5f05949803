/** Each pattern matches a whole field that Excel converts, with loss, when it opens a CSV. */
const ALTERATION_PATTERNS = {
    leadingZeros: /^[+-]?0\d+$/,
    exponent: /^[+-]?\d+(?:[.,]\d+)?e[+-]?\d+$/i,
    beyondPrecision: /^[+-]?(?:0[.,]0*)?[1-9](?:[.,]?\d){15,}$/,
    phoneNumber: /^\+\d{7,}$/,
    monthFirst: /^(?:0?[1-9]|1[0-2])[-/]\d{1,2}$/,
    monthLast: /^(?:[12]?[1-9]|[1-3]0|31|(?:19|20)\d\d)[-/](?:0?[1-9]|1[0-2])$/,
    monthName: /^(?:jan|feb|mar|march|apr|may|jun|jul|aug|sept?|oct|nov|dec)-?\d{1,2}$/i,
};
const ALTERED_VALUE_PATTERN = new RegExp(
    Object.values(ALTERATION_PATTERNS)
        .map((pattern) => pattern.source)
        .join('|'),
    'i',
);

/** Lists, in reading order, the texts of `rows` that Excel would alter when opening a CSV. */
export function findAlteredValues(rows) {
    return rows.flatMap((texts) => texts.filter((text) => ALTERED_VALUE_PATTERN.test(text.trim())));
}
