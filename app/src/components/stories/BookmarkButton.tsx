import type { ReactElement } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'

import { IconButton } from '@/components/ui/IconButton'
import { strings } from '@/i18n'
import { useServices } from '@/lib/runtime/useRuntime'
import {
  MAX_SAVED_COUNT,
  type SavedStory,
  toggleSavedStory,
  useSavedStory,
} from '@/lib/saved/savedStore'
import { showToast } from '@/lib/toast/toastStore'

type Props = SavedStory & { hasFill?: boolean; style?: StyleProp<ViewStyle> }

export function BookmarkButton({ story, pageUrl, hasFill = false, style }: Props): ReactElement {
  const { haptics } = useServices()
  const isSaved = useSavedStory(story.id) !== undefined
  const { saved } = strings.reading

  function handlePress(): void {
    const result = toggleSavedStory({ story, pageUrl })
    haptics.playSelection()
    showToast(result === 'full' ? saved.full(MAX_SAVED_COUNT) : saved[result])
  }

  return (
    <IconButton
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      label={isSaved ? saved.remove : saved.save}
      color={isSaved ? 'brand' : 'textPrimary'}
      fill={hasFill ? 'card' : null}
      onPress={handlePress}
      style={style}
    />
  )
}
