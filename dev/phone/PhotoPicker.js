import { getSampleUri, SAMPLES } from '../samples/samples.js';

/** Stands in for the system photo picker. Calls `onPick` with a URI, or with null on Cancel. */
export default function PhotoPicker({ onPick, onBrowse }) {
    return (
        <div className="photo-picker" role="dialog" aria-label="Sample photos">
            <header>
                <button onClick={() => onPick(null)}>Cancel</button>
                <h2>Samples</h2>
                <button onClick={onBrowse}>Browse…</button>
            </header>
            <div className="photo-picker-grid">
                {SAMPLES.map(({ id, label }) => (
                    <button key={id} onClick={() => onPick(getSampleUri(id))}>
                        <img src={getSampleUri(id)} alt="" />
                        {label}
                    </button>
                ))}
            </div>
        </div>
    );
}
