import type { Schemas } from '@/api/types'

export type VoicesCategory = Schemas['VoicesCategory']
export type VoicesPiece = Schemas['VoicesPieceResponse']
export type VoicesWeek = Schemas['VoicesWeekResponse']
