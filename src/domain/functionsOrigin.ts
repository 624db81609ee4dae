/** Returns the URL under which each deployed Cloud Function is reachable by its name. */
export function getDeployedOrigin(projectId: string, region: string): string {
  return `https://${region}-${projectId}.cloudfunctions.net`;
}
