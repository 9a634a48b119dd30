export const incomingFiles = {};
