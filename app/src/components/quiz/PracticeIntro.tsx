import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Button } from '@/components/ui/Button'
import { NavigationHeader } from '@/components/ui/NavigationHeader'
import { Screen } from '@/components/ui/Screen'
import { ScreenScrollView } from '@/components/ui/ScreenScrollView'
import { strings } from '@/i18n'
import { formatWeekday } from '@/lib/quiz/format'
import { useIsQuizOpen } from '@/lib/quiz/useIsQuizOpen'
import { formatLongDate } from '@/lib/time/format'
import type { IsoDate } from '@/lib/time/ist'

import { QuizCard } from './QuizCard'

type Props = { date: IsoDate; onStart: () => void }

export function PracticeIntro({ date, onStart }: Props): ReactElement {
  const labels = strings.quiz.practice
  const reason = useIsQuizOpen(date) ? labels.replay : labels.past(formatLongDate(date))
  return (
    <Screen hasGlow>
      <NavigationHeader backIcon="close" title={strings.quiz.datedTitle(formatWeekday(date))} />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <QuizCard title={labels.title} message={`${reason} ${labels.note}`} outcomes={[]}>
          <Button icon="barbell" label={labels.start} onPress={onStart} />
        </QuizCard>
      </ScreenScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } })
