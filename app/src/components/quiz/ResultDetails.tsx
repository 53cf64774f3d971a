import type { ReactElement } from 'react'

import { NewBadges } from '@/components/badges/NewBadges'
import { LeagueStandings } from '@/components/leagues/LeagueStandings'
import { Banner } from '@/components/ui/Banner'
import { Button } from '@/components/ui/Button'
import { strings } from '@/i18n'
import type { Attempt } from '@/lib/quiz/types'

import { AttemptBanner } from './AttemptBanner'
import { StreakCard } from './StreakCard'

type Props = { attempt: Attempt; onPlayAgain: () => void }

/** Everything below the score, on the Result screen and on the Quiz tab. */
export function ResultDetails({ attempt, onPlayAgain }: Props): ReactElement {
  const { isPractice, status, failure } = attempt
  const { practice, result } = strings.quiz
  return (
    <>
      {isPractice ? (
        <Banner tone="warning" icon="information-circle-outline" message={practice.note} />
      ) : (
        <AttemptBanner attempt={attempt} />
      )}
      <StreakCard isSending={!isPractice && status === 'queued' && !failure} />
      <NewBadges attempt={attempt} />
      {!isPractice && !failure && <LeagueStandings />}
      <Button
        variant="text"
        icon="refresh"
        label={status === 'refused' ? result.playAgain : practice.playAgain}
        onPress={onPlayAgain}
      />
    </>
  )
}
