import path from 'node:path';
import OperatorError from '../../utils/OperatorError';
import readPlaceFile from '../../utils/placeFiles/readPlaceFile';
import UnusableFile from '../../utils/placeFiles/UnusableFile';
import Findings, {WANTED_TAGS} from './Findings';

type OnProgress = (fileName: string, fraction: number) => void;

async function readInto(findings: Findings, file: string, onProgress: OnProgress): Promise<void> {
    const fileName = path.basename(file);
    const before = {places: findings.places.length, problems: findings.problems.length};
    onProgress(fileName, 0);
    const records = await readPlaceFile(file, {
        filter: WANTED_TAGS,
        onProgress: fraction => onProgress(fileName, fraction),
    });
    for (const record of records) {
        findings.add(record, fileName);
    }
    if (findings.places.length === before.places) {
        const problem = findings.problems[before.problems];
        throw new UnusableFile(
            problem
                ? `holds no eatery that can be read. Mend it, starting with ${problem}.`
                : 'holds no eatery. Choose a file with named restaurants, cafés, fast food, pubs or ice cream shops.',
        );
    }
}

/** Reads every file whole before anything is stored, so that one bad file refuses them all. */
export default async function readFiles(files: string[], onProgress: OnProgress): Promise<Findings> {
    const findings = new Findings();
    for (const file of files) {
        await readInto(findings, file, onProgress).catch(error => {
            throw error instanceof UnusableFile
                ? new OperatorError(`Nothing was imported: ${file} ${error.message}`)
                : error;
        });
    }
    return findings;
}
