import { useQueryClient } from '@tanstack/react-query'
import type { ReactElement, ReactNode } from 'react'

import { TabScreen } from '@/components/ui/TabScreen'
import { TitleHeader } from '@/components/ui/TitleHeader'
import { strings } from '@/i18n'
import { removeDailyAttempts } from '@/lib/quiz/attemptsStore'
import { useDailyAttempts } from '@/lib/quiz/dailyAttempts'
import { formatLongDate } from '@/lib/time/format'
import { useToday } from '@/lib/time/useClock'

import { AttemptBanner } from './AttemptBanner'

type Props = { headerAction?: ReactNode; children: ReactNode }

/** The frame of every state of the Quiz tab. It explains earlier attempts that did not count. */
export function QuizTabLayout({ headerAction, children }: Props): ReactElement {
  const queryClient = useQueryClient()
  const today = useToday()
  const earlierAttempts = Object.values(useDailyAttempts()).filter(
    ({ date, status }) => date < today && status !== 'counted',
  )
  return (
    <TabScreen onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
      <TitleHeader title={strings.quiz.title} overline={formatLongDate(today)}>
        {headerAction}
      </TitleHeader>
      {earlierAttempts.map((attempt) => (
        <AttemptBanner
          key={attempt.id}
          attempt={attempt}
          onDismiss={() => removeDailyAttempts(attempt.date)}
        />
      ))}
      {children}
    </TabScreen>
  )
}
