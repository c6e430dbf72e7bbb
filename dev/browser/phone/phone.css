/* The custom properties are the colors that the app gives its navigator. */
html {
    color-scheme: var(--scheme);
    font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
    -webkit-font-smoothing: antialiased;
}

* {
    scrollbar-width: none;
}

body {
    margin: 0;
    overflow: hidden;
}

.phone {
    display: flex;
    flex-direction: column;
    height: 100dvh;
    background: var(--background);
    color: var(--text);
}

.app {
    display: flex;
    flex: 1;
    flex-direction: column;

    &[inert] {
        visibility: hidden;
    }
}

/* react-native-web marks each outermost Text with dir="auto". Icons and initials keep their size, as they do on a phone. */
body.large-text :is([dir='auto'], select):not([style*='FontAwesome'], [aria-hidden='true'] > *) {
    zoom: 1.35;
}

/* On a phone, a multiline field grows with its text. */
textarea {
    field-sizing: content;
}

.status-bar {
    display: flex;
    flex: none;
    align-items: center;
    gap: 7px;
    height: 40px;
    padding: 4px 26px 0;
    font-size: 13px;

    &::before {
        content: attr(data-time);
        flex: 1;
        font-size: 15px;
        font-weight: 600;
    }
}

.home-bar {
    flex: none;
    width: 134px;
    height: 5px;
    margin: 9px auto 8px;
    border-radius: 3px;
    background: currentColor;
}

body.on-launcher .phone {
    background: linear-gradient(160deg, #3f4c5f, #1b212b);
    color: white;
}

/* The app's dialogs are drawn outside the root, and leave the screen with it. */
body.on-launcher > :not(#root) {
    display: none;
}

.launcher {
    position: absolute;
    top: 76px;
    left: 24px;
    display: grid;
    gap: 6px;
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    font-size: 12px;
    cursor: pointer;
}

.prompt,
.browser {
    padding: 0;
    border: 0;
    background: var(--background);
    color: var(--text);

    &::backdrop {
        background: rgb(0 0 0 / 40%);
    }

    button {
        height: 46px;
        padding: 0 16px;
        border: 0;
        background: none;
        color: light-dark(#0060df, #6cb2ff);
        font: inherit;
        font-size: 17px;
        cursor: pointer;
    }
}

.prompt {
    width: 270px;
    border-radius: 14px;

    p {
        margin: 0;
        padding: 20px;
        border-bottom: 1px solid var(--border);
        font-size: 17px;
        font-weight: 600;
        text-align: center;
    }

    button {
        width: 50%;
    }
}

.browser {
    display: grid;
    grid-template-rows: auto 1fr;
    justify-items: start;
    width: 100%;
    max-width: none;
    height: calc(100% - 52px);
    margin-bottom: 0;
    border-radius: 14px 14px 0 0;

    iframe {
        width: 100%;
        height: 100%;
        border: 0;
    }
}
