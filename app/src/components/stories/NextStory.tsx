import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import type { Edition } from '@/api/types'
import { CaughtUp } from '@/components/edition/CaughtUp'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { findNextStory } from '@/lib/editions/sections'
import { usePreferencesStore } from '@/lib/preferences/preferencesStore'
import { spacing } from '@/theme'

import { StoryPreviewCard } from './StoryPreviewCard'

type Props = { edition: Edition; storyId: string }

export function NextStory({ edition, storyId }: Props): ReactElement {
  const hiddenSections = usePreferencesStore((preferences) => preferences.hiddenSections)
  const nextStory = findNextStory(edition, storyId, hiddenSections)
  if (!nextStory) {
    return (
      <Card>
        <CaughtUp edition={edition} />
      </Card>
    )
  }
  // The next story takes over this screen, so one press of Back returns to the edition.
  const showNextStory = (): void => router.setParams({ storyId: nextStory.id })
  return (
    <>
      <Text role="heading" variant="cardTitle" style={styles.heading}>
        {strings.reading.story.next}
      </Text>
      <StoryPreviewCard story={nextStory} isDated={false} onPress={showNextStory} />
    </>
  )
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.sm } })
