// SKELETON: replace this file.
export function useInboxImport(): void {}
