import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { useIsNarrow } from '@/lib/layout/useIsNarrow'
import type { Outcome } from '@/lib/quiz/rules'
import { spacing } from '@/theme'

import { QuestionTiles } from './QuestionTiles'

type Props = {
  title: string
  message: string
  /** The outcomes so far, or null when the quiz cannot be played. */
  outcomes: Outcome[] | null
  /** Buttons. */
  children: ReactNode
}

export function QuizCard({ title, message, outcomes, children }: Props): ReactElement {
  const titleVariant = useIsNarrow() ? 'sectionTitle' : 'headline'
  return (
    <Card style={styles.card}>
      <QuestionTiles outcomes={outcomes} />
      <Text role="heading" variant={titleVariant} isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered style={styles.message}>
        {message}
      </Text>
      {children}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  message: { marginBottom: spacing.md, paddingHorizontal: spacing.sm },
})
