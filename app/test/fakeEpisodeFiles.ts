export function createFakeEpisodeFiles() {
  return {}
}
