import { Directory, Paths } from 'expo-file-system';

/** Holds files for the share sheet. The receiving app may read one after the sheet has closed. */
export function getExportDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'exports');
  directory.create({ idempotent: true });
  return directory;
}
