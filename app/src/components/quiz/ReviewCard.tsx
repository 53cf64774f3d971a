import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/ui/Card'
import { Divider } from '@/components/ui/Divider'
import { ListRow } from '@/components/ui/ListRow'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { openStory } from '@/lib/navigation/navigate'
import { getOptionOutcome } from '@/lib/quiz/rules'
import type { Question } from '@/lib/quiz/types'
import type { IsoDate } from '@/lib/time/ist'
import { spacing } from '@/theme'

import { AnswerOption, getOptionLabel } from './AnswerOption'

type Props = { editionId: IsoDate; number: number; question: Question; answer: number | undefined }

export function ReviewCard({ editionId, number, question, answer }: Props): ReactElement {
  const labels = strings.quiz.review
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text variant="label" color="brand">
          {labels.number(number)}
        </Text>
        <Text role="heading" variant="cardTitle">
          {question.text}
        </Text>
        {question.isVoid && (
          <Text variant="caption" color="textSecondary">
            {strings.quiz.question.voidNote}
          </Text>
        )}
      </View>
      {question.options.map((text, index) => {
        const outcome = getOptionOutcome(question, answer, index)
        return (
          outcome && (
            <View key={index} accessible aria-label={getOptionLabel(text, outcome)}>
              <AnswerOption text={text} index={index} outcome={outcome} isCompact />
            </View>
          )
        )
      })}
      <View>
        <Divider />
        <ListRow
          title={labels.readStory}
          subtitle={question.storyHeadline}
          onPress={() => openStory({ id: question.storyId, editionId })}
        />
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingBottom: spacing.xs },
  heading: { gap: spacing.xs },
})
