/**
 * Errors as `code: [HTTP status, English message]`. `{{name, format}}` marks a detail; the format
 * tells the app how to show it in the user's language.
 */
export type ErrorTable = Record<string, readonly [status: number, message: string]>;
