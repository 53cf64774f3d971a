import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { TileGrid } from '@/components/ui/TileGrid'
import { strings } from '@/i18n'
import { useIsNarrow } from '@/lib/layout/useIsNarrow'
import type { IndexQuote, MarketSummary } from '@/lib/markets/summary'
import { formatLongDate, formatShortDate } from '@/lib/time/format'
import { spacing } from '@/theme'

import { CloseFigures } from './CloseFigures'
import { IndexRows } from './IndexRows'
import { Sparkline } from './Sparkline'

function IndexName({ index }: Pick<IndexQuote, 'index'>): ReactElement {
  return (
    <Text variant="captionStrong" color="textSecondary">
      {strings.reading.markets.indexNames[index]}
    </Text>
  )
}

function IndexTiles({ summary }: { summary: MarketSummary }): ReactElement {
  return (
    <TileGrid>
      {summary.quotes.map(({ index, close }) => (
        <Card key={index} accessible style={[styles.quote, styles.tile]}>
          <IndexName index={index} />
          <CloseFigures close={close} marketDate={summary.tradingDate} variant="sectionTitle" />
          {close && <Sparkline close={close} height={32} style={styles.sparkline} />}
        </Card>
      ))}
    </TileGrid>
  )
}

function IndexColumns({ summary }: { summary: MarketSummary }): ReactElement {
  return (
    <Card style={styles.columns}>
      {summary.quotes.map(({ index, close }) => (
        <View key={index} accessible style={styles.quote}>
          <IndexName index={index} />
          <CloseFigures close={close} marketDate={summary.tradingDate} />
        </View>
      ))}
    </Card>
  )
}

type Props = { summary: MarketSummary; isInsideCard: boolean }

/** One market's indices, under its own trading date. */
export function MarketCloses({ summary, isInsideCard }: Props): ReactElement {
  const isNarrow = useIsNarrow()
  const { names, marketAtClose } = strings.reading.markets
  const name = names[summary.market]
  const formatTradingDate = isNarrow ? formatShortDate : formatLongDate
  const WideLayout = summary.market === 'IN' ? IndexTiles : IndexColumns
  return (
    <View style={styles.market}>
      <Text variant="caption" color="textSecondary">
        {summary.tradingDate ? marketAtClose(name, formatTradingDate(summary.tradingDate)) : name}
      </Text>
      {isNarrow || isInsideCard ? (
        <IndexRows summary={summary} isInsideCard={isInsideCard} />
      ) : (
        <WideLayout summary={summary} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  market: { gap: spacing.sm },
  quote: { flexShrink: 1, gap: 2 },
  tile: { flexGrow: 1 },
  sparkline: { marginTop: spacing.xs },
  columns: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
})
