import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewStyle } from 'react-native'

import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { type Outcome, QUESTION_COUNT } from '@/lib/quiz/rules'
import { type ColorName, radii, spacing, useColors } from '@/theme'

import { OUTCOME_STYLES } from './outcomeStyles'

const DEGREES_PER_TILE = 6
const ARC_CURVATURE = 3

function getArcTransform(index: number): ViewStyle['transform'] {
  const offset = index - (QUESTION_COUNT - 1) / 2
  return [
    { translateY: ARC_CURVATURE * offset ** 2 },
    { rotate: `${DEGREES_PER_TILE * offset}deg` },
  ]
}

function getTileColors(
  outcomes: Outcome[] | null,
  index: number,
): { fill: ColorName; content: ColorName } {
  if (!outcomes) return { fill: 'cardMuted', content: 'textSecondary' }
  if (index === outcomes.length) return { fill: 'brand', content: 'onPrimary' }
  const outcome = outcomes[index]
  const tone = outcome ? OUTCOME_STYLES[outcome].tone : 'brand'
  return { fill: `${tone}Subtle`, content: tone }
}

/** Decorative: an arc with one tile for each question, in which the next one is filled. */
export function QuestionTiles({ outcomes }: { outcomes: Outcome[] | null }): ReactElement {
  const colors = useColors()
  return (
    <View aria-hidden style={styles.arc}>
      {Array.from({ length: QUESTION_COUNT }, (_, index) => {
        const outcome = outcomes?.[index]
        const { fill, content } = getTileColors(outcomes, index)
        return (
          <View
            key={index}
            style={[
              styles.tile,
              { backgroundColor: colors[fill], transform: getArcTransform(index) },
            ]}
          >
            {outcome ? (
              <Icon name={OUTCOME_STYLES[outcome].icon} size={28} color={content} />
            ) : (
              <Text variant="sectionTitle" color={content} isScaleCapped>
                {outcomes ? index + 1 : '?'}
              </Text>
            )}
          </View>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  arc: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
  },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: 50,
    height: 60,
    borderRadius: radii.inner,
  },
})
