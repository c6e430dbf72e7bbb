import path from 'node:path';

/** A path as its user meant it. npm runs a script in the project's root, and names their folder in `INIT_CWD`. */
export default function callerPath(file: string): string {
    return path.resolve(process.env.INIT_CWD ?? '', file);
}
