import { Fragment, type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Edition } from '@/api/types'
import { Divider } from '@/components/ui/Divider'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { type Market, MARKETS, summariseMarket } from '@/lib/markets/summary'
import { spacing } from '@/theme'

import { AsOfNote } from './AsOfNote'
import { MoverRow } from './MoverRow'

const { names, movers: title, moversMarket, moversUnavailable } = strings.reading.markets

const MARKET_OPTIONS = MARKETS.map((market) => ({ value: market, label: names[market] }))

export function Movers({ edition }: { edition: Edition }): ReactElement {
  const [market, setMarket] = useState<Market>('IN')
  const { movers, tradingDate } = summariseMarket(edition, market)
  return (
    <View>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="cardTitle">
            {title}
          </Text>
          {movers[0] && <AsOfNote tradingDate={movers[0].tradingDate} marketDate={tradingDate} />}
        </View>
        <SegmentedControl
          label={moversMarket}
          options={MARKET_OPTIONS}
          value={market}
          onChange={setMarket}
          style={styles.control}
        />
      </View>
      {movers.map((mover) => (
        <Fragment key={mover.ticker}>
          <Divider />
          <MoverRow mover={mover} />
        </Fragment>
      ))}
      {movers.length === 0 && (
        <Text color="textSecondary" style={styles.unavailable}>
          {moversUnavailable(names[market])}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.md },
  titles: { flex: 1 },
  control: { width: 124 },
  unavailable: { marginBottom: spacing.md },
})
