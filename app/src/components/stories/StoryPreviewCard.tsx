import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Story } from '@/api/types'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { openStory } from '@/lib/navigation/navigate'
import { spacing } from '@/theme'

import { StoryOverline } from './StoryOverline'

type Props = {
  story: Story
  isDated?: boolean
  onPress?: () => void
  /** An icon button for the top corner. */
  action?: ReactNode
}

export function StoryPreviewCard({
  story,
  isDated = true,
  onPress = () => openStory(story),
  action,
}: Props): ReactElement {
  return (
    <View>
      <Card onPress={onPress} style={styles.card}>
        <StoryOverline story={story} isDated={isDated} style={styles.overline} />
        <Text variant="cardTitle">{story.headline}</Text>
        <Text color="textSecondary">{story.takeaway}</Text>
      </Card>
      <View style={styles.action}>{action}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  overline: { marginRight: spacing.xxl, marginBottom: spacing.xs },
  action: { position: 'absolute', top: spacing.xs, right: spacing.xs },
})
