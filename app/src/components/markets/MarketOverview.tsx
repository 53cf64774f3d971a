import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Edition, Section } from '@/api/types'
import { CorrectionNotes } from '@/components/stories/CorrectionNotes'
import { Card } from '@/components/ui/Card'
import { SectionHeading } from '@/components/ui/SectionHeading'
import { strings } from '@/i18n'
import { MARKETS, summariseMarket } from '@/lib/markets/summary'
import { spacing } from '@/theme'

import { MarketCloses } from './MarketCloses'
import { Movers } from './Movers'
import { ReviewTags } from './ReviewTags'

type Props = { edition: Edition; section: Section; isInsideCard?: boolean }

export function MarketOverview({ edition, section, isInsideCard = false }: Props): ReactElement {
  const movers = <Movers edition={edition} />
  return (
    <View style={styles.overview}>
      <View style={styles.heading}>
        <SectionHeading title={strings.common.sectionTitles[section.id]}>
          <ReviewTags edition={edition} section={section} />
        </SectionHeading>
      </View>
      {MARKETS.map((market) => (
        <MarketCloses
          key={market}
          summary={summariseMarket(edition, market)}
          isInsideCard={isInsideCard}
        />
      ))}
      <CorrectionNotes corrections={edition.marketCorrections} editionId={edition.id} />
      {isInsideCard ? movers : <Card style={styles.moversCard}>{movers}</Card>}
    </View>
  )
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md },
  heading: { marginBottom: -6 },
  moversCard: { paddingTop: spacing.md, paddingBottom: spacing.xs },
})
