import AppText from './AppText.js';

/** The small label above a field or a group of settings. */
export default function FieldLabel(textProps) {
    return <AppText variant="detail" font="bold" color="textMuted" {...textProps} />;
}
