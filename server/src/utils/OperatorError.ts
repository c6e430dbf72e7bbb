/** A mistake that whoever runs a command can mend. Its message says how, and is printed without a stack. */
export default class OperatorError extends Error {}
