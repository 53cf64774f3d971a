import type { ReactElement, Ref } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppLogo } from '@/components/ui/AppLogo'
import { Card } from '@/components/ui/Card'
import { HeaderGlow } from '@/components/ui/HeaderGlow'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { formatDateWithYear } from '@/lib/quiz/format'
import type { Scorecard } from '@/lib/quiz/scorecard'
import { radii, spacing, useColors } from '@/theme'

import { ScoreSummary } from './ScoreSummary'

type Props = { scorecard: Scorecard; ref: Ref<View> }

/** The view that is shared as an image. It is opaque and square-cornered, so it needs no alpha. */
export function ScoreImage({ scorecard, ref }: Props): ReactElement {
  const colors = useColors()
  return (
    <View
      ref={ref}
      collapsable={false}
      style={[styles.image, { backgroundColor: colors.brandSubtle }]}
    >
      <HeaderGlow />
      <View style={styles.header}>
        <AppLogo size={44} />
        <View style={styles.titles}>
          <Text variant="sectionTitle" isScaleCapped>
            {strings.common.appName}
          </Text>
          <Text variant="captionStrong" isScaleCapped>
            {strings.quiz.title} · {formatDateWithYear(scorecard.date)}
          </Text>
        </View>
      </View>
      <Card style={styles.card}>
        <ScoreSummary scorecard={scorecard} />
        {scorecard.streak > 0 && (
          <View style={styles.streak}>
            <Icon name="flame" size={18} color="brand" />
            <Text variant="control" color="brand" isScaleCapped>
              {strings.quiz.streak.length(scorecard.streak)}
            </Text>
          </View>
        )}
      </Card>
      <Text variant="captionStrong" color="brand" isCentered isScaleCapped>
        {strings.quiz.share.tagline}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  image: { gap: spacing.lg, padding: 20, overflow: 'hidden' },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  streak: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  card: { alignItems: 'center', borderRadius: radii.floating },
})
