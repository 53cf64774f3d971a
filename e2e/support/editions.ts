import type { Page } from '@playwright/test'

import type { DevServer } from './DevServer'
import type { Edition, Story } from '../../app/src/api/types'

export function fetchEdition(server: DevServer, date: string): Promise<Edition> {
  return server.sendRequest('GET', `/editions/${date}`)
}

/** `index` counts across sections, in reading order. */
export function getStory(edition: Edition, index: number): Story {
  const story = edition.sections.flatMap((section) => section.stories).at(index)
  if (!story) throw new Error(`Edition ${edition.id} has no story at index ${index}`)
  return story
}

export function getStoryRoute(story: Story): string {
  return `/editions/${story.editionId}/stories/${story.id}`
}

/** Serves `edition` as the latest one and under its own date, in place of the server's copy. */
export async function overrideEdition(
  page: Page,
  server: DevServer,
  edition: Edition,
): Promise<void> {
  await page.route(`${server.url}/editions/{latest,${edition.id}}`, (route) =>
    route.fulfill({ json: edition }),
  )
}
