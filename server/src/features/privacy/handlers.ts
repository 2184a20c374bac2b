export const privacyHandlers = {};
