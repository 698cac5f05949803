import { parseNumberCandidates } from '../numbers.js';
import { LETTERS, replaceLookalikes } from './lookalikes.js';
import { findTextFault } from './textFaults.js';

const PLACEHOLDER = /^(?:[-–—−_.·…*†‡#/?:xX]+|n[./]?[ad]\.?|nil|none|\([a-z]{1,2}\))$/i;
const MAX_NUMBER_LENGTH = 24;
const LETTER = new RegExp(`[${LETTERS}]`, 'g');
/** A "<" is read as one of these letters; it nearly always precedes a small decimal. */
const MISREAD_LESS_THAN = /^[Cc«‹]\s?(?=0[.,])/;
const MISREAD_DOLLAR = /^S(?=\d[\d,]*\.\d\d$)/;
const TOTAL_WORDS =
    '(?:sub-?\\s?|grand )?totals?|sum|(?:zwischen)?summe|gesamt|totaal|totale|summa|razem|合計|合计';
const TOTAL_LABEL = new RegExp(`^(?:${TOTAL_WORDS})(?![a-z])|\\stotal:?$`, 'i');
const DEDUCTION_LABEL =
    /^(?:less|discount|rebate|deposit|paid|refund|voucher|coupon|saving|rabatt|remise)/i;

const BLANK_TOKEN = createToken('blank', '');

function createToken(kind, text) {
    return {
        kind,
        text,
        candidates: null,
        repairedText: null,
        shape: null,
        isTotalLabel: false,
        isDeductionLabel: false,
        fault: null,
    };
}

/** Returns the number that `text` would be without its lookalike letters, or null. */
function repairNumber(text) {
    // Without a digit, only a lone O, I or l is likelier to be a number than a word.
    if (!/\d|^[OoIl|]$|^[Oo][.,][Oo]+$/.test(text)) {
        return null;
    }
    const repairedText = replaceLookalikes(
        text.replace(MISREAD_LESS_THAN, '<').replace(MISREAD_DOLLAR, '$'),
    );
    return parseNumberCandidates(repairedText) ? repairedText : null;
}

/** Returns `text` with every letter as A and every digit as 9. */
function getShape(text) {
    return text.replace(LETTER, 'A').replace(/\d/g, '9');
}

/**
 * Returns everything that the flags need and that depends on `rawText` alone. `kind` is 'blank',
 * 'number', 'placeholder' (a dash or "n/a" in the position of a value) or 'text'.
 */
export function parseCellText(rawText) {
    const text = rawText.trim();
    if (text === '') {
        return BLANK_TOKEN;
    }
    const candidates = parseNumberCandidates(text);
    if (candidates) {
        const token = createToken('number', text);
        token.candidates = candidates;
        return token;
    }
    if (PLACEHOLDER.test(text)) {
        return createToken('placeholder', text);
    }
    const token = createToken('text', text);
    if (text.length <= MAX_NUMBER_LENGTH) {
        token.repairedText = repairNumber(text);
        token.shape = /\d/.test(text) ? getShape(text) : null;
    }
    token.isTotalLabel = TOTAL_LABEL.test(text);
    token.isDeductionLabel = DEDUCTION_LABEL.test(text);
    token.fault = findTextFault(text);
    return token;
}

export function getTokenShape(token) {
    return token.kind === 'number' ? getShape(token.text) : token.shape;
}
