const tableNamesOf = db => db.entityMetadatas.map(({tableName}) => tableName).sort();

/** A digest of each table's rows. The counters of rates are left out, since even a refusal changes those. */
export async function digestTables(db) {
    const digests = tableNamesOf(db)
        .filter(name => name !== 'rate_limits')
        .map(name => `(SELECT sum(hashtextextended(row::text, 0)) FROM ${name} AS row) AS ${name}`);
    return (await db.query(`SELECT ${digests}`))[0];
}

export async function tablesHolding(db, text) {
    const searches = tableNamesOf(db).map(
        name => `EXISTS (SELECT FROM ${name} AS row WHERE strpos(row::text, $1) > 0) AS ${name}`,
    );
    const [found] = await db.query(`SELECT ${searches}`, [text]);
    return Object.keys(found).filter(name => found[name]);
}
