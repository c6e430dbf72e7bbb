:root {
    --paprika: #c2410c;
    --ink: #2b211c;
    --muted: #6f6058;
    --line: #e8dcd1;
    --paper: #fffdfb;
    --phone-height: clamp(568px, 100dvh - 116px, 844px);

    background: #faf3ec;
    color: var(--ink);
    font:
        14px/1.4 -apple-system,
        BlinkMacSystemFont,
        'Segoe UI',
        Roboto,
        Helvetica,
        Arial,
        sans-serif;
    -webkit-font-smoothing: antialiased;
}

body,
h1,
h2,
h3,
p {
    margin: 0;
}

p {
    color: var(--muted);
}

[role='alert'] {
    color: var(--paprika);
}

:focus-visible {
    outline: 2px solid var(--paprika);
    outline-offset: 1px;
}

button {
    min-height: 34px;
    padding: 0 10px;
    border: 1px solid var(--line);
    border-radius: 10px;
    background: var(--paper);
    color: inherit;
    font: inherit;
    cursor: pointer;

    &:hover {
        border-color: var(--paprika);
    }

    .icon {
        margin-right: 3px;
        color: var(--muted);
        font-size: 11px;
    }
}

.masthead {
    display: flex;
    align-items: center;
    gap: 12px;
    min-height: 72px;
    padding: 0 32px;

    h1 {
        color: var(--paprika);
        font-size: 23px;
        letter-spacing: -0.02em;
    }

    p {
        flex: 1;
        margin-left: 12px;
    }
}

main {
    display: flex;
    flex-wrap: wrap;
    justify-content: center;
    gap: 32px 44px;
    padding: 2px 16px 22px;
}

.station {
    display: flex;
    gap: 18px;

    iframe {
        flex: none;
        width: 375px;
        height: var(--phone-height);
        border: 9px solid #211a16;
        border-radius: 46px;
        background: var(--paper);
        box-shadow: 0 16px 32px -14px rgb(80 35 10 / 45%);
    }
}

.controls {
    display: grid;
    align-content: start;
    gap: 8px;
    width: 240px;
    height: var(--phone-height);
    padding: 9px 3px;
    overflow-y: auto;
    scrollbar-width: thin;

    h3 {
        margin-top: 12px;
        color: var(--muted);
        font-size: 11px;
        letter-spacing: 0.06em;
        text-transform: uppercase;
    }
}

.heading {
    display: flex;
    align-items: center;
    justify-content: space-between;
    margin-bottom: -12px;

    h2 {
        font-size: 17px;
    }

    button {
        border-color: transparent;
        background: none;
    }
}

.buttons {
    display: flex;
    gap: 6px;

    button {
        flex: auto;
        white-space: nowrap;
    }
}

.logins {
    margin-bottom: 8px;

    button {
        border-color: transparent;
        background: var(--paprika);
        color: white;
        font-weight: 600;
    }

    button:hover {
        background: #9a3412;
    }
}

.card {
    border: 1px solid var(--line);
    border-radius: 12px;
    background: var(--paper);
}

.note {
    display: grid;
    gap: 3px;
    padding: 9px 12px;
    font-size: 13px;
    text-align: start;
    overflow-wrap: anywhere;

    button {
        margin-top: 3px;
        color: var(--paprika);
        font-weight: 600;
    }
}

.setting {
    display: grid;
    grid-template-columns: 26px 1fr auto;
    align-items: center;
    height: 36px;
    margin: 0 12px;
    cursor: pointer;

    & + & {
        border-top: 1px solid var(--line);
    }

    .icon {
        color: var(--muted);
        font-size: 13px;
    }

    select {
        border: 0;
        background: none;
        color: var(--paprika);
        font: inherit;
        text-align: end;
        cursor: inherit;
    }

    input {
        width: 34px;
        height: 20px;
        margin: 0;
        border-radius: 10px;
        appearance: none;
        background: radial-gradient(circle, white 7.5px, transparent 8.5px) left / 20px no-repeat #cdbfb4;
        cursor: inherit;
        transition: background 120ms;
    }

    input:checked {
        background-color: var(--paprika);
        background-position: right;
    }
}
