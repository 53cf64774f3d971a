export function createFakeAudioPlayer() {
  return {}
}
