import {emailSchema, type Person, type RouteReply} from '@noshnod/contract';
import {IsNull, Not, type EntityManager, type SelectQueryBuilder} from 'typeorm';
import Friendship from '../../entities/Friendship';
import User from '../../entities/User';
import {byName, toPerson} from '../../factories/personReply';
import {relationsSeenBy} from '../../rules/friendships';
import type {Context} from '../Context';
import {caps} from '../limits/caps';
import {between} from './pairs';

/** SQL for a text without case or accents. The indexes of IndexDisplayNames hold this very expression. */
const folded = (sql: string): string => `lower(regexp_replace(normalize(${sql}, NFKD), '[\\u0300-\\u036f]', '', 'g'))`;
const NAME = folded('person.displayName');

function visibleTo(manager: EntityManager, viewerId: string): SelectQueryBuilder<User> {
    return manager
        .createQueryBuilder(User, 'person')
        .where({id: Not(viewerId), displayName: Not(IsNull()), suspendedAt: IsNull()})
        .andWhere('person.id NOT IN (SELECT "blockedId" FROM blocks WHERE "blockerId" = :viewerId)', {viewerId})
        .andWhere('person.id NOT IN (SELECT "blockerId" FROM blocks WHERE "blockedId" = :viewerId)')
        .limit(caps.searchResults);
}

async function toPeople(query: SelectQueryBuilder<User>): Promise<Person[]> {
    return (await query.getMany()).map(user => toPerson(user, new Set())).sort(byName);
}

/** Names that start with the text, then names that hold it further in. */
async function findByName(manager: EntityManager, viewerId: string, text: string): Promise<Person[]> {
    const literal = text.normalize('NFKD').replace(/[\\%_]/g, '\\$&');
    const like = (pattern: string): SelectQueryBuilder<User> =>
        visibleTo(manager, viewerId).andWhere(`${NAME} LIKE ${folded(':pattern')}`, {pattern});

    const starting = await toPeople(like(`${literal}%`).orderBy(`${NAME} COLLATE "C"`));
    // The trigram index needs three letters in a row, or else the start of a word, to spare reading every name.
    const inner = /[\p{L}\d]{3}/u.test(text) ? `%${literal}%` : /^[\p{L}\d]/u.test(text) && `% ${literal}%`;
    if (!inner || starting.length === caps.searchResults) {
        return starting;
    }
    const holding = (await toPeople(like(inner))).filter(({id}) => !starting.some(person => person.id === id));
    return [...starting, ...holding].slice(0, caps.searchResults);
}

/** An email finds only its owner, never someone who took that email as a name. */
export async function searchPeople(
    {db: {manager}}: Context,
    viewerId: string,
    text: string,
): Promise<RouteReply<'searchUsers'>['users']> {
    const email = emailSchema.safeParse(text).data;
    const people = await (email
        ? toPeople(visibleTo(manager, viewerId).andWhere({email}))
        : findByName(manager, viewerId, text));
    const ids = people.map(({id}) => id);
    const relations = relationsSeenBy(viewerId, await manager.findBy(Friendship, between(viewerId, ids)));
    return people.map(person => ({...person, relation: relations.get(person.id) ?? 'none'}));
}
