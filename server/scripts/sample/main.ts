import {writeFileSync} from 'node:fs';
import Chance from 'chance';
import {SAMPLE_FILE} from '../../src/services/imports/loadSample';
import {cities} from './cities';
import inventPlace from './inventPlace';
import readConcepts, {type Concept} from './readConcepts';

const chance = new Chance('noshnod');

/** No stem comes twice in a city, except in a chain. */
function inventNames({count, forms, stems}: Concept): string[] {
    const chosen = count > stems.length ? chance.n(() => chance.pickone(stems), count) : chance.pickset(stems, count);
    return chosen.map(stem => chance.pickone(forms).replace('*', stem));
}

const concepts = readConcepts();
const lines = Object.values(cities)
    .flatMap(city =>
        concepts.flatMap(concept => inventNames(concept).map(name => inventPlace(chance, name, concept, city))),
    )
    .map((place, index) => JSON.stringify({id: `sample/${index + 1}`, ...place}));

writeFileSync(SAMPLE_FILE, `[\n${lines.join(',\n')}\n]\n`);
