export function useIncomingFiles() {}
