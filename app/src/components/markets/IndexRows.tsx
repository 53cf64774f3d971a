import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { useIsNarrow } from '@/lib/layout/useIsNarrow'
import type { MarketSummary } from '@/lib/markets/summary'
import { radii, spacing } from '@/theme'

import { CloseFigures } from './CloseFigures'
import { Sparkline } from './Sparkline'

const MIN_SINGLE_LINE_WIDTH = 280

type Props = { summary: MarketSummary; isInsideCard: boolean }

export function IndexRows({ summary, isInsideCard }: Props): ReactElement {
  const isStacked = useIsNarrow(MIN_SINGLE_LINE_WIDTH)
  return (
    <Card
      fill={isInsideCard ? 'cardMuted' : 'card'}
      style={[styles.card, isInsideCard && styles.inner]}
    >
      {summary.quotes.map(({ index, close }) => (
        <View key={index} accessible style={!isStacked && styles.row}>
          <Text variant="captionStrong" color="textSecondary" style={!isStacked && styles.name}>
            {strings.reading.markets.indexNames[index]}
          </Text>
          {close && !isStacked && <Sparkline close={close} height={24} style={styles.sparkline} />}
          <View style={!isStacked && styles.figures}>
            <CloseFigures close={close} marketDate={summary.tradingDate} />
          </View>
        </View>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  inner: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.inner },
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { width: '38%' },
  sparkline: { width: '19%' },
  figures: { flex: 1, alignItems: 'flex-end' },
})
