/** `require.context` exists only under Metro, so a test of the entry point replaces this module. */
export const routes = require.context('./app');
