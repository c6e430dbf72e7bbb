import {schemeLink, type AppLink} from '@noshnod/contract';
import {renderPage} from './renderPage';

function renderNotice(title: string, content: string): string {
    return renderPage(title, `<div class="link"><h1>${title}</h1>${content}</div>`);
}

/** What a shared link shows in a browser. It is made from the link alone, and so tells nothing about the group. */
export function linkPage(link: AppLink): string {
    const button = `<a class="button" href="${schemeLink(link)}">Open in Noshnod</a>`;
    if (link.kind === 'join') {
        return renderNotice(
            'You’re invited',
            `<p>Join the group and pick a place to eat together.</p>
            <p class="code">${link.code}</p>
            ${button}
            <p class="quiet">New here? Install Noshnod from your app store, tap Join group and enter this code.</p>`,
        );
    }
    return renderNotice(
        'Where shall we eat?',
        `<p>Open the session and swipe on the places you like.</p>
        ${button}
        <p class="quiet">This link opens only for members of the group, on a phone that has Noshnod.</p>`,
    );
}

export function brokenLinkPage(): string {
    return renderNotice('This link is incomplete', '<p>Ask whoever sent it to share it again from Noshnod.</p>');
}
