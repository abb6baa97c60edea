/** A problem that the person running the server can fix. It is printed without a stack. */
export class OperatorError extends Error {}
