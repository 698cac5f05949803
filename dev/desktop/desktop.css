.desktop {
    display: flex;
    flex: 1;
    align-items: center;
    justify-content: center;
    gap: clamp(24px, 5vw, 72px);
    /* The scaled iframe still overflows by its unscaled size. */
    overflow: clip;
    background: radial-gradient(
        circle at 35% 40%,
        light-dark(#eefaf7, #1c2b2c),
        light-dark(#d3e0dd, #101314) 75%
    );
    color: light-dark(#342e37, #f3f1f4);
    font:
        14px/1.45 DMSans_400Regular,
        system-ui;
}

.phone-frame {
    border: solid #111113;
    box-shadow:
        0 0 0 2px #55555c,
        0 28px 64px #06302b55;
    transform-origin: top left;
}

.desktop aside {
    box-sizing: border-box;
    flex: none;
    width: 400px;
    max-height: 100vh;
    padding: 24px 4px;
    overflow-y: auto;
}

.desktop :is(h1, h2) {
    margin: 20px 0 8px;
    font:
        15px DMSans_700Bold,
        system-ui;
}

.desktop h1 {
    margin-top: 0;
    color: light-dark(#0b5f63, #94feec);
    font-size: 30px;
}

.desktop p {
    margin: 0 0 16px;
}

.desktop button {
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;
}

.sample-grid {
    display: grid;
    grid-template-columns: repeat(5, 1fr);
    align-items: start;
    gap: 10px;
    font-size: 12px;
    line-height: 1.25;
}

.sample-grid :is(img, span) {
    display: grid;
    place-items: center;
    width: 100%;
    aspect-ratio: 3 / 4;
    margin-bottom: 5px;
    border-radius: 8px;
    background: light-dark(white, #2b2f31);
    box-shadow: 0 2px 6px #0003;
    transition: scale 120ms;
}

.sample-grid button:hover :is(img, span) {
    scale: 1.06;
}

.choice-row {
    display: grid;
    grid-template-columns: 88px 1fr;
    align-items: center;
    margin-bottom: 6px;
}

.choice-row div {
    display: flex;
    padding: 3px;
    border-radius: 10px;
    background: light-dark(#ffffffb3, #ffffff14);
}

.choice-row button {
    flex: auto;
    padding: 5px 4px;
    border-radius: 7px;
    font-size: 13px;
    white-space: nowrap;
}

.choice-row button:hover {
    background: light-dark(#0b5f631a, #94feec1f);
}

.choice-row button[aria-pressed='true'] {
    background: light-dark(#0b5f63, #94feec);
    color: light-dark(white, #06302b);
}
