export const deskMigration = ``;
