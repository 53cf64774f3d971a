import type { ReactElement } from 'react'

import type { Edition, Story } from '@/api/types'
import { ListenFromHereRow } from '@/components/player/ListenFromHereRow'
import { Icon } from '@/components/ui/Icon'
import { ListGroup } from '@/components/ui/ListGroup'
import { ListRow } from '@/components/ui/ListRow'
import { strings } from '@/i18n'
import { useOpenLink } from '@/lib/links/useOpenLink'

const EXTERNAL_ICON = <Icon name="open-outline" size={20} color="textSecondary" />

type Props = { story: Story; edition: Edition | undefined }

/** The original article, the story's audio, and the other outlets that covered the event. */
export function StorySources({ story, edition }: Props): ReactElement {
  const openLink = useOpenLink('inAppBrowser')
  return (
    <>
      <ListGroup>
        <ListRow
          role="link"
          icon="newspaper-outline"
          title={strings.reading.story.readOriginal}
          subtitle={story.sourceName}
          trailing={EXTERNAL_ICON}
          onPress={() => openLink(story.sourceUrl)}
        />
        {edition?.audio && <ListenFromHereRow edition={edition} storyId={story.id} />}
      </ListGroup>
      {story.otherSources.length > 0 && (
        <ListGroup title={strings.reading.story.otherSources}>
          {story.otherSources.map(({ name, url }) => (
            <ListRow
              key={url}
              role="link"
              title={name}
              trailing={EXTERNAL_ICON}
              onPress={() => openLink(url)}
            />
          ))}
        </ListGroup>
      )}
    </>
  )
}
