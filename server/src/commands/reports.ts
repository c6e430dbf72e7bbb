import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {idSchema} from '@noshnod/contract';
import type Report from '../entities/Report';
import {closeReport, listReports} from '../services/people/reports';
import OperatorError from '../utils/OperatorError';
import callerPath from '../utils/terminal/callerPath';
import {quote} from '../utils/terminal/quote';
import {withContext} from './production';

const MAX_LISTED = 200;

async function savePhoto(folder: string, reportId: string, jpeg: Buffer): Promise<string> {
    const file = path.join(callerPath(folder), `${reportId}.jpg`);
    try {
        await mkdir(path.dirname(file), {recursive: true});
        await writeFile(file, jpeg);
    } catch (error) {
        throw new OperatorError(
            `Cannot write ${file} (${(error as NodeJS.ErrnoException).code}): choose another folder.`,
        );
    }
    return file;
}

async function print(report: Report, photosFolder?: string): Promise<void> {
    const {id, displayName, messageText, photoJpeg} = report;
    const fields = {
        Report: id,
        Filed: report.createdAt.toISOString(),
        By: report.reporterId,
        About: report.reportedId,
        Name: displayName && quote(displayName),
        Photo:
            photoJpeg && (photosFolder ? await savePhoto(photosFolder, id, photoJpeg) : 'save it with --photos FOLDER'),
        Message: messageText && quote(messageText),
        Reason: quote(report.reason),
    };
    const lines = Object.entries(fields).flatMap(([label, value]) => (value ? `${label.padEnd(9)}${value}\n` : []));
    console.log(lines.join(''));
}

export function list({photos}: {photos?: string}): Promise<void> {
    return withContext(async context => {
        const [reports, total] = await listReports(context, MAX_LISTED);
        for (const report of reports) {
            await print(report, photos);
        }
        console.log(`Open reports: ${total}.${total > reports.length ? ' Close some of these to see the rest.' : ''}`);
    });
}

export function close(ids: string[]): Promise<void> {
    return withContext(async context => {
        for (const id of ids) {
            if (!idSchema.safeParse(id).success || !(await closeReport(context, id))) {
                throw new OperatorError(`No open report has the id ${quote(id)}: list the reports to see theirs.`);
            }
            console.log(`Closed ${id}.`);
        }
    });
}
