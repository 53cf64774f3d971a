import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Edition } from '@/api/types'
import { AppLogo } from '@/components/ui/AppLogo'
import { Button } from '@/components/ui/Button'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { goToTab, openQuiz } from '@/lib/navigation/navigate'
import { useQuizScores } from '@/lib/quiz/playedQuizzes'
import { useToday } from '@/lib/time/useClock'
import { radii, spacing, useColors } from '@/theme'

const { caughtUp } = strings.reading

type QuizOffer = { message: string; action?: { label: string; onPress: () => void } }

function useQuizOffer({ id, quizId }: Edition): QuizOffer {
  const isToday = useToday() === id
  const score = useQuizScores()[id]
  if (quizId === null) return { message: caughtUp.noQuiz }
  if (isToday && score !== undefined) {
    const action = { label: caughtUp.seeResult, onPress: () => goToTab('/quiz') }
    return { message: caughtUp.score(score), action }
  }
  const action = { label: caughtUp.takeQuiz, onPress: () => openQuiz(quizId) }
  return { message: isToday ? caughtUp.quizPrompt : caughtUp.practicePrompt, action }
}

/** The end of an edition, which offers its quiz. */
export function CaughtUp({ edition }: { edition: Edition }): ReactElement {
  const colors = useColors()
  const { message, action } = useQuizOffer(edition)
  return (
    <View style={styles.container}>
      <View style={styles.artwork}>
        <AppLogo size={72} />
        <View style={[styles.badge, { backgroundColor: colors.brand, borderColor: colors.card }]}>
          <Icon name="checkmark-sharp" size={18} color="onPrimary" />
        </View>
      </View>
      <Text role="heading" variant="sectionTitle" isCentered>
        {caughtUp.title}
      </Text>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
      {action && <Button {...action} icon="flash" style={styles.button} />}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.sm },
  artwork: { alignSelf: 'center', marginBottom: spacing.md },
  badge: {
    position: 'absolute',
    right: -10,
    bottom: -8,
    alignItems: 'center',
    justifyContent: 'center',
    width: 30,
    height: 30,
    borderWidth: 3,
    borderRadius: radii.pill,
  },
  button: { marginTop: spacing.md },
})
