import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { useBottomInset } from '@/components/ui/contentInsets'
import { EdgeFade } from '@/components/ui/EdgeFade'
import { NavigationHeader } from '@/components/ui/NavigationHeader'
import { Screen } from '@/components/ui/Screen'
import { ScreenScrollView } from '@/components/ui/ScreenScrollView'
import { strings } from '@/i18n'
import { useAnnouncement } from '@/lib/accessibility/useAnnouncement'
import { useIsNarrow } from '@/lib/layout/useIsNarrow'
import { formatWeekday } from '@/lib/quiz/format'
import type { Scorecard } from '@/lib/quiz/scorecard'
import type { Attempt } from '@/lib/quiz/types'
import { spacing } from '@/theme'

import { ResultActions } from './ResultActions'
import { ResultDetails } from './ResultDetails'
import { ScoreSummary } from './ScoreSummary'
import { ShareImageButton } from './ShareImageButton'

type Props = { attempt: Attempt; scorecard: Scorecard; onPlayAgain: () => void }

export function ResultScreen({ attempt, scorecard, onPlayAgain }: Props): ReactElement {
  const bottomInset = useBottomInset()
  // On a narrow screen the buttons stack, and would cover too much of it in a footer.
  const hasFooter = !useIsNarrow()
  const actions = <ResultActions attemptId={attempt.id} scorecard={scorecard} />

  useAnnouncement(strings.quiz.result.score(scorecard.score, scorecard.outcomes.length))

  return (
    <Screen hasGlow>
      <NavigationHeader
        backIcon="close"
        title={strings.quiz.datedTitle(formatWeekday(attempt.date))}
      >
        <ShareImageButton scorecard={scorecard} />
      </NavigationHeader>
      <View style={styles.content}>
        <ScreenScrollView>
          <ScoreSummary scorecard={scorecard} isAnimated />
          {!hasFooter && actions}
          <ResultDetails attempt={attempt} onPlayAgain={onPlayAgain} />
        </ScreenScrollView>
        {hasFooter && <EdgeFade edge="bottom" color="background" />}
      </View>
      {hasFooter && <View style={[styles.footer, { marginBottom: bottomInset }]}>{actions}</View>}
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  footer: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.md },
})
