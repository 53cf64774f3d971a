export type EpisodeFiles = object
