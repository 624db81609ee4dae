export function useRouteDiagnostics(): void {}
