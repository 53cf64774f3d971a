import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Edition } from '@/api/types'
import { Card } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { IconButton } from '@/components/ui/IconButton'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { findStory } from '@/lib/editions/sections'
import { openStory } from '@/lib/navigation/navigate'
import { usePreferencesStore } from '@/lib/preferences/preferencesStore'
import { useTodayStore } from '@/lib/reading/todayStore'
import { spacing } from '@/theme'

function dismissOffer(): void {
  useTodayStore.setState({ notificationTarget: null })
}

/** Offers the story that a tapped notification named, when its section is hidden. */
export function HiddenStoryOffer({ edition }: { edition: Edition }): ReactElement | null {
  const storyId = useTodayStore((state) => state.notificationTarget?.storyId)
  const hiddenSections = usePreferencesStore((preferences) => preferences.hiddenSections)
  const story = storyId === undefined ? undefined : findStory(edition, storyId)
  if (!story || !hiddenSections.includes(story.sectionId)) return null

  const { hiddenStory, readNow } = strings.reading.today
  return (
    <View>
      <Card
        fill="brandSubtle"
        onPress={() => {
          openStory(story)
          dismissOffer()
        }}
        style={styles.card}
      >
        <Text variant="caption" color="textSecondary" style={styles.caption}>
          {hiddenStory(strings.common.sectionTitles[story.sectionId])}
        </Text>
        <Text variant="cardTitle">{story.headline}</Text>
        <View style={styles.prompt}>
          <Text variant="bodyStrong" color="brand">
            {readNow}
          </Text>
          <Icon name="arrow-forward" size={16} color="brand" />
        </View>
      </Card>
      <IconButton
        icon="close"
        label={strings.common.close}
        fill={null}
        onPress={dismissOffer}
        style={styles.close}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  caption: { marginRight: spacing.xxl },
  prompt: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  close: { position: 'absolute', top: spacing.xs, right: spacing.xs },
})
