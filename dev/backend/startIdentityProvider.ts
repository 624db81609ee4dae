export function startIdentityProvider(bindHost: string): Promise<string> {
  return Promise.resolve(bindHost);
}
