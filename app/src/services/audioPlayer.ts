export type AudioPlayer = object
