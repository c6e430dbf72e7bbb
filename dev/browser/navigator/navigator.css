.screens {
    position: relative;
    flex: 1;
    overflow: clip;
}

.screen {
    position: absolute;
    inset: 0;
    display: flex;
    flex-direction: column;

    &[inert] {
        visibility: hidden;
        opacity: 0;
    }

    > main {
        position: relative;
        display: flex;
        flex: 1;
        flex-direction: column;
        min-height: 0;
        overflow: clip;
    }
}

@media (prefers-reduced-motion: no-preference) {
    .screen[data-modal='true'] {
        animation: rise 180ms ease-out;
    }

    .screen[data-pushed='true'] {
        animation: slide 180ms ease-out;
    }
}

@keyframes rise {
    from {
        translate: 0 48px;
    }
}

@keyframes slide {
    from {
        translate: 48px 0;
    }
}

.top-bar {
    display: flex;
    flex: none;
    align-items: center;
    height: 48px;
    padding: 0 4px;
    border-bottom: 1px solid var(--border);

    > div {
        display: flex;
        flex: 1 0 0;
    }

    > div:last-child {
        justify-content: end;
    }

    h1 {
        margin: 0 8px;
        overflow: hidden;
        font-size: 17px;
        font-weight: 600;
        text-overflow: ellipsis;
        white-space: nowrap;
    }

    button {
        min-width: 44px;
        height: 44px;
        padding: 0 12px;
        color: var(--accent);
        font-size: 17px;
        white-space: nowrap;
    }

    .icon {
        font-size: 19px;
    }
}

.tab-bar {
    border-top: 1px solid var(--border);

    > div {
        display: flex;
    }

    button {
        position: relative;
        display: grid;
        flex: 1;
        place-content: center;
        gap: 2px;
        height: 52px;
        color: var(--muted);
        font-size: 11px;
        font-weight: 500;
    }

    button[aria-selected='true'] {
        color: var(--accent);
    }

    .icon {
        font-size: 20px;
    }

    .badge {
        position: absolute;
        top: 3px;
        left: calc(50% + 6px);
        min-width: 8px;
        padding: 0 5px;
        border-radius: 9px;
        background: var(--accent);
        color: var(--onAccent);
        font-weight: 700;
        line-height: 18px;
    }
}

.top-bar button,
.tab-bar button {
    border: 0;
    background: none;
    font-family: inherit;
    cursor: pointer;

    &:active {
        opacity: 0.5;
    }
}
