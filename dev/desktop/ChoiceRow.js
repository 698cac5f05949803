/** A labelled row of buttons. `options` maps values to labels; `value` is the pressed one. */
export default function ChoiceRow({ label, options, value, onChoose }) {
    return (
        <div className="choice-row" role="group" aria-label={label}>
            <span>{label}</span>
            <div>
                {Object.entries(options).map(([optionValue, optionLabel]) => (
                    <button
                        key={optionValue}
                        aria-pressed={value === undefined ? undefined : optionValue === value}
                        onClick={() => onChoose(optionValue)}
                    >
                        {optionLabel}
                    </button>
                ))}
            </div>
        </div>
    );
}
