import readFiles from '../services/imports/readFiles';
import storeFindings, {type ImportSummary} from '../services/imports/storeFindings';
import {openDatabase} from '../utils/database/connecting';
import {createDatabaseIfMissing, databaseName, localDatabaseUrl} from '../utils/database/localDatabase';
import callerPath from '../utils/terminal/callerPath';

const PROGRESS_EVERY_MS = 2000;

const count = (number: number): string => number.toLocaleString('en-US');

function createProgressPrinter(): (fileName: string, fraction: number) => void {
    let printedAt = 0;
    return (fileName, fraction) => {
        if (fraction === 0 || Date.now() - printedAt >= PROGRESS_EVERY_MS) {
            console.log(`Reading ${fileName}…${fraction > 0 ? ` ${Math.floor(fraction * 100)}%` : ''}`);
            printedAt = Date.now();
        }
    };
}

function printSummary({added, updated, unchanged, retired, retiredSamples, skipped}: ImportSummary): void {
    const reasons = Object.entries(skipped).filter(([, number]) => number > 0);
    const totals = {added, updated, unchanged, retired, skipped: reasons.reduce((sum, [, number]) => sum + number, 0)};
    const list = (entries: [string, number][]): string =>
        entries.map(([label, number]) => `${count(number)} ${label}`).join(', ');
    console.log(`Done: ${list(Object.entries(totals))}.`);
    if (reasons.length > 0) {
        console.log(`Skipped: ${list(reasons)}.`);
    }
    if (retiredSamples > 0) {
        console.log('The sample restaurants are retired, so decks now hold only real places.');
    }
}

export default async function importRestaurants(
    files: string[],
    {replace = false}: {replace?: boolean},
): Promise<void> {
    const url = localDatabaseUrl();
    if (!process.env.DATABASE_URL) {
        console.log(`DATABASE_URL is not set, so this goes into the development database, ${databaseName(url)}.`);
        await createDatabaseIfMissing(url);
    }
    const db = await openDatabase(url);
    try {
        const findings = await readFiles(files.map(callerPath), createProgressPrinter());
        findings.problems.forEach(problem => console.log(`Skipped ${problem}.`));
        console.log('Saving…');
        printSummary(await storeFindings(db, findings, {replace}));
    } finally {
        await db.destroy();
    }
}
