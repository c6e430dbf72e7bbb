import linkChains from '../../../server/src/rules/imports/linkChains';
import {mapOf, node, read} from './files';

async function countChains(branches, neighbors = []) {
    const tagsOf = branch => (typeof branch === 'string' ? {name: branch} : branch);
    const {places} = await read(mapOf(...branches.map((branch, id) => node(id, tagsOf(branch)))));
    return new Set([...linkChains(places, neighbors), ...neighbors].map(place => place.chainKey)).size;
}

const branded = (name, brand = name) => ({name, brand});

test.each([
    ['case, accents and apostrophes', ["Café Zoë's", 'CAFE ZOE’S', 'The Cafe Zoes Restaurant']],
    ['"and"', ['Dot & Earl', 'Dot and Earl', "Dot 'n' Earl"]],
    ["a branch's name", ['Wren', 'Wren - Downtown', 'Wren (Soho)', 'Wren #2', 'Wren / Brine']],
    ['a missing brand tag', [branded('Bunderson Burger Barn', 'BBB'), 'Bunderson Burger Barn', branded('BBB')]],
    ['a description', [branded("Perkin'"), 'Perkin Donuts', branded("Perkin' Donuts"), "Perkin' Coffee Express"]],
    [
        'different names on their own site',
        [
            {name: 'Wren Midtown', website: 'wren.example.com/a'},
            {name: 'Wren Pier', website: 'www.wren.example.com'},
        ],
    ],
])('branches are one chain in spite of %s', async (_, branches) => {
    expect(await countChains(branches)).toBe(1);
});

test.each([
    ['an owner', ["Joe's", "Joe's Pizza", "Joe's Coffee"]],
    ["a dish that is also a brand's name", [branded('Pho'), 'Pho Cafe', 'Pho Thai']],
    ['a kind of place', ['Café @ the Library', 'Café @ the Museum']],
    [
        'a social site',
        [
            {name: 'Wren Midtown', website: 'example.com/a'},
            {name: 'Wren Pier', website: 'example.com/b'},
        ],
    ],
    ['their script', ['すし', 'ずし', '拉面', '🍜', '🍕']],
])('places are not one chain for sharing %s', async (_, branches) => {
    expect(await countChains(branches)).toBe(branches.length);
});

test("a brand tag left by an earlier tenant does not draw a name's other places into its chain", async () => {
    expect(await countChains([branded('BBB'), branded('Wren', 'BBB'), 'Wren', 'Wren'])).toBe(2);
});

test('a new branch joins the chain that a stored place of its name belongs to', async () => {
    expect(await countChains(['Bunderson Burger Barn'], [{name: 'Bunderson Burger Barn', chainKey: 'bbb'}])).toBe(1);
});
