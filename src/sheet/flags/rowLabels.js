const TOTAL_WORDS =
    '(?:sub-?\\s?|grand |sous-)?totals?|sum|(?:zwischen)?summe|gesamt|totaal|totale|summa|razem|合計|合计';
const AMOUNT_WORDS = 'due|amount|payable|to pay|price|cost|value|net|gross|(?:inc|ex)\\w*\\.? \\w+';
const DEDUCTION_WORDS =
    'less|discount|rebate|deposit|paid|refund|voucher|coupon|saving|rabatt|remise';

const PLAIN_TOTAL = new RegExp(`^(?:${TOTAL_WORDS})(?: (?:${AMOUNT_WORDS}))*[^a-z]*$`, 'i');
const LABEL_START = new RegExp(`^(?:(${DEDUCTION_WORDS})|(?:${TOTAL_WORDS})(?![a-z]))`, 'i');
const TOTAL_END = /^\stotal:?$|^.\stotal$/i;
const TOTAL_END_LENGTH = ' total:'.length;

/**
 * Returns what `text` says of its row: 'total'; 'qualifiedTotal' for "Total sales" or "Fat, total",
 * which may be an ordinary item; 'deduction' for a discount; or null.
 */
export function classifyRowLabel(text) {
    const match = LABEL_START.exec(text);
    if (!match) {
        return TOTAL_END.test(text.slice(-TOTAL_END_LENGTH)) ? 'qualifiedTotal' : null;
    }
    if (match[1]) {
        return 'deduction';
    }
    return PLAIN_TOTAL.test(text) ? 'total' : 'qualifiedTotal';
}
