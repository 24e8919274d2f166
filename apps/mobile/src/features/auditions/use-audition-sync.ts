// SKELETON: replace this file.
export function useAuditionSync(): void {}
