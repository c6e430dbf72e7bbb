import {readLink, schemeLink, webLink} from '@noshnod/contract';

test.each([
    {kind: 'join', code: 'K7MO2I'},
    {kind: 'session', sessionId: '5b2d0f2c-688a-4bb5-959c-8f67924bfe92'},
])('a $kind link is read back in both forms, also with what a chat app appends', link => {
    const web = webLink('https://noshnod.example', link);
    for (const url of [schemeLink(link), web, `${web}/`, `${web}?from=chat#top`]) {
        expect(readLink(url)).toEqual(link);
    }
});

test.each(['app.noshnod:/oauthredirect?code=K7MO2I', 'noshnod://join/K7M', 'noshnod://open/K7MO2I', ''])(
    '%j is no link of the app',
    url => {
        expect(readLink(url)).toBeNull();
    },
);
