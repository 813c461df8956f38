/** The database has a migration that this version of the app does not contain. */
export class NewerDatabaseError extends Error {}
