import type {FileHandle} from 'node:fs/promises';
import UnusableFile from './UnusableFile';

/** A file's text, piece by piece. */
export default async function* readText(file: FileHandle): AsyncGenerator<string> {
    const decoder = new TextDecoder('utf-8', {fatal: true});
    const decode = (bytes: Buffer): string => {
        try {
            return decoder.decode(bytes, {stream: true});
        } catch {
            throw new UnusableFile(
                'is neither an .osm.pbf map nor UTF-8 text. Save a spreadsheet as "CSV UTF-8", and unpack an archive first.',
            );
        }
    };
    for await (const bytes of file.createReadStream({autoClose: false})) {
        yield decode(bytes);
    }
}
