/** A fault in how the server was started. The command line prints its message alone, with no stack. */
export class SetupError extends Error {}
