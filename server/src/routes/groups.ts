export const groupHandlers = {};
