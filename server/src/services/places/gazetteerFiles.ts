import path from 'node:path';
import type AreaName from '../../entities/AreaName';
import {DATA_FOLDER} from '../../paths';

/** Rows of `area_names`, in the text format of PostgreSQL's COPY. */
export const AREA_NAMES_FILE = path.join(DATA_FOLDER, 'gazetteer/area-names.tsv.br');
export const AREA_NAME_COLUMNS = [
    'key',
    'isAlias',
    'town',
    'label',
    'stateId',
    'lat',
    'lon',
    'population',
] satisfies (keyof AreaName)[];

/** By `stateId`, the keys of the names and codes of a state and of its country. */
export const STATES_FILE = path.join(DATA_FOLDER, 'gazetteer/states.json.br');
