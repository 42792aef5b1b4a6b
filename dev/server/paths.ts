import { join, resolve } from 'node:path';

export const rootDirectory = resolve(import.meta.dirname, '../..');
export const devMobileDirectory = join(rootDirectory, 'dev/mobile');
export const webBuildDirectory = join(devMobileDirectory, 'dist');
export const consoleProjectDirectory = join(rootDirectory, 'apps/console');
export const consoleBuildDirectory = join(consoleProjectDirectory, 'dist');
