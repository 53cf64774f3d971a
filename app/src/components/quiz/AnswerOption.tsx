import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import type { Outcome } from '@/lib/quiz/rules'
import { radii, spacing, useColors } from '@/theme'

import { OUTCOME_STYLES } from './outcomeStyles'

const LETTERS = 'ABCD'
const MARKER_SIZE = 30

type Props = {
  text: string
  index: number
  /** Null until the reveal, and afterwards for an option that is neither chosen nor correct. */
  outcome: Outcome | null
  isCompact?: boolean
}

export function getOptionLabel(text: string, outcome: Outcome | null): string {
  return outcome ? `${text}. ${strings.quiz.optionNotes[outcome]}` : text
}

export function AnswerOption({ text, index, outcome, isCompact = false }: Props): ReactElement {
  const colors = useColors()
  const style = outcome && OUTCOME_STYLES[outcome]
  const backgroundColor = colors[style ? (`${style.tone}Subtle` as const) : 'card']
  const borderColor = colors[style?.tone ?? 'card']
  return (
    <View style={[styles.option, isCompact && styles.compact, { backgroundColor, borderColor }]}>
      <View style={[styles.marker, !style && { backgroundColor: colors.cardMuted }]}>
        {style ? (
          <Icon name={style.icon} size={28} color={style.tone} />
        ) : (
          <Text variant="captionStrong" color="textSecondary" isScaleCapped>
            {LETTERS[index]}
          </Text>
        )}
      </View>
      <Text variant={isCompact ? 'bodyMedium' : 'control'} style={styles.text}>
        {text}
      </Text>
      {outcome && (
        // The note sits on the border, so that the reveal never rewraps the option's text.
        <View style={[styles.note, { backgroundColor: borderColor }]}>
          <Text variant="tag" color="onPrimary" isScaleCapped>
            {strings.quiz.optionNotes[outcome]}
          </Text>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderWidth: 1.5,
    borderRadius: radii.card,
  },
  compact: { paddingHorizontal: spacing.md, paddingVertical: 10, borderRadius: radii.inner },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.pill,
  },
  text: { flex: 1, minWidth: 0 },
  note: {
    position: 'absolute',
    top: -10,
    right: spacing.lg,
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radii.pill,
  },
})
