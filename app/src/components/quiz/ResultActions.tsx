import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/Button'
import { strings } from '@/i18n'
import { useIsNarrow } from '@/lib/layout/useIsNarrow'
import { formatShareText, type Scorecard } from '@/lib/quiz/scorecard'
import { useServices } from '@/lib/runtime/useRuntime'
import { showToast } from '@/lib/toast/toastStore'
import { spacing } from '@/theme'

type Props = { attemptId: string; scorecard: Scorecard }

export function ResultActions({ attemptId, scorecard }: Props): ReactElement {
  const { sharing } = useServices()
  const flexDirection = useIsNarrow() ? 'column-reverse' : 'row'

  function shareScore(): void {
    sharing.shareText(formatShareText(scorecard)).catch(() => showToast(strings.quiz.share.failed))
  }

  return (
    <View style={[styles.actions, { flexDirection }]}>
      <Button
        variant="outline"
        label={strings.quiz.review.open}
        onPress={() => router.navigate(`/attempts/${attemptId}`)}
        style={styles.button}
      />
      <Button
        icon="share-outline"
        label={strings.quiz.share.text}
        onPress={shareScore}
        style={styles.button}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  actions: { columnGap: spacing.md, rowGap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
})
