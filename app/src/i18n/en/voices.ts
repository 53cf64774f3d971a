export const voices = {}
