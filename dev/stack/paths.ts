import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Binaries and data of the development stack. Git ignores it. */
export const LOCAL_DIRECTORY = path.join(ROOT_DIRECTORY, '.local');
