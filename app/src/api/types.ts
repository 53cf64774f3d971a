import type { components } from './schema'

export type Schemas = components['schemas']

export type Edition = Schemas['EditionResponse']
export type EditionSummary = Schemas['EditionSummaryResponse']
export type Section = Schemas['SectionResponse']
export type SectionId = Schemas['SectionId']
export type Story = Schemas['StoryResponse']
export type Correction = Schemas['CorrectionResponse']
export type MarketClose = Schemas['MarketCloseResponse']
export type Mover = Schemas['MoverResponse']
export type AudioEpisode = Schemas['AudioEpisodeResponse']
