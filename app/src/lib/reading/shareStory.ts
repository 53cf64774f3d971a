import type { Story } from '@/api/types'
import { strings } from '@/i18n'
import { showToast } from '@/lib/toast/toastStore'
import type { Sharing } from '@/services/types'

/** `pageUrl` is the edition's public page, on which the story's id is its anchor. */
export function shareStory(sharing: Sharing, story: Story, pageUrl: string): void {
  const text = [story.headline, story.takeaway, `${pageUrl}#${story.id}`].join('\n\n')
  sharing.shareText(text).catch(() => showToast(strings.reading.story.shareFailed))
}
