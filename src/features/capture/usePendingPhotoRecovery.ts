export function usePendingPhotoRecovery(): void {}
