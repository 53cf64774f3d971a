import type { Edition, MarketClose, Mover, Schemas } from '@/api/types'
import type { IsoDate } from '@/lib/time/ist'

export type Market = Schemas['Market']
type MarketIndex = Schemas['MarketIndex']

export const MARKETS: Market[] = ['IN', 'US']

export const MARKET_INDICES: Record<Market, MarketIndex[]> = {
  IN: ['SENSEX', 'NIFTY50'],
  US: ['SPX', 'NDX', 'DJI'],
}

/** `close` is undefined when it is unavailable. */
export type IndexQuote = { index: MarketIndex; close: MarketClose | undefined }

export type MarketSummary = {
  market: Market
  /** The newest trading date among the closes; undefined when there is no close. */
  tradingDate: IsoDate | undefined
  quotes: IndexQuote[]
  movers: Mover[]
}

export function summariseMarket(edition: Edition, market: Market): MarketSummary {
  const quotes = MARKET_INDICES[market].map((index) => ({
    index,
    close: edition.marketCloses.find((close) => close.index === index),
  }))
  const tradingDates = quotes.flatMap((quote) => quote.close?.tradingDate ?? [])
  return {
    market,
    tradingDate: tradingDates.sort().pop(),
    quotes,
    movers: edition.movers.filter((mover) => mover.market === market),
  }
}
