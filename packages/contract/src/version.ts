/**
 * Rises with each release that adds a route, a collection or a field. A device whose records were
 * fetched under another version, its own or the server's, fetches them again.
 */
export const contractVersion = 2;

/** The oldest contract of an app that this server works with. */
export const oldestAppVersion = 1;

/** The oldest contract of a server that this app works with. */
export const oldestServerVersion = 2;

/** Carries `contractVersion` on the app's requests and on every reply. Version 1 sends none. */
export const contractVersionHeader = 'x-contract-version';
