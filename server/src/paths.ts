import path from 'node:path';

/** The bundled datasets. This file and the built `dist/main.js` are both one folder below the server's root. */
export const DATA_FOLDER = path.join(__dirname, '../data');
