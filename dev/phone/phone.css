:root {
    color-scheme: light dark;
}

.phone {
    display: flex;
    flex: 1;
    flex-direction: column;
    min-width: 0;
    user-select: none;
}

/* A phone draws neither scroll bars that take space nor a focus ring around text fields. */
.phone * {
    scrollbar-width: none;
}

.phone :is(input, textarea) {
    outline: none;
}

.status-bar {
    position: fixed;
    inset: 0 0 auto;
    display: flex;
    align-items: center;
    gap: 4px;
    padding: 0 30px 0 42px;
    color: white;
    font: 600 15px system-ui;
    pointer-events: none;
}

.status-bar time {
    flex: 1;
}

.home-indicator {
    position: fixed;
    inset: auto calc(50% - 67px) 8px;
    height: 5px;
    border-radius: 3px;
    background: #88888899;
    pointer-events: none;
}

.keyboard {
    display: grid;
    gap: 10px;
    box-sizing: border-box;
    height: clamp(216px, 36vh, 320px);
    padding: 10px 3px max(6px, 14vh - 74px);
    background: light-dark(#d3d5db, #2c2c2e);
}

.keyboard div {
    display: flex;
    justify-content: center;
    gap: 6px;
}

.keyboard kbd {
    display: grid;
    place-items: center;
    width: calc(10% - 6px);
    border-radius: 6px;
    background: light-dark(white, #636366);
    color: light-dark(black, white);
    font: 20px system-ui;
}

.keyboard kbd:only-child {
    width: 56%;
}

.photo-picker {
    position: fixed;
    inset: 56px 0 0;
    overflow-y: auto;
    border-radius: 14px 14px 0 0;
    background: light-dark(#f7f7f9, #1c1c1e);
    box-shadow: 0 0 0 100px #0007;
    font: 17px system-ui;
}

.photo-picker header {
    display: flex;
    align-items: center;
    justify-content: space-between;
}

.photo-picker h2 {
    margin: 0;
    font-size: inherit;
}

.photo-picker button {
    padding: 18px 16px;
    border: 0;
    background: none;
    color: light-dark(#0062d6, #58a6ff);
    font: inherit;
    cursor: pointer;
}

.photo-picker-grid {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(104px, 1fr));
    align-items: start;
    gap: 14px 8px;
    padding: 0 12px 40px;
}

.photo-picker-grid button {
    padding: 0;
    color: inherit;
    font-size: 12px;
}

.photo-picker-grid img {
    display: block;
    width: 100%;
    aspect-ratio: 3 / 4;
    margin-bottom: 6px;
    border-radius: 8px;
}
