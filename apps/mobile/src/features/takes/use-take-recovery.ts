// SKELETON: replace this file.
export function useTakeRecovery(): void {}
