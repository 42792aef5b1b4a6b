export const pushMigration = ``;
