import type { ReactElement } from 'react'

import { Icon, type IconName } from '@/components/ui/Icon'
import { LinkRow } from '@/components/ui/LinkRow'
import { ListGroup } from '@/components/ui/ListGroup'
import { ListRow } from '@/components/ui/ListRow'
import { strings } from '@/i18n'
import type { Channels } from '@/lib/channels/queries'
import { useCopyText } from '@/lib/clipboard/useCopyText'

type ChannelLink = { field: keyof Channels; icon: IconName; title: string; subtitle?: string }

const labels = strings.settings.channels

const PODCAST_LINKS: ChannelLink[] = [
  { field: 'applePodcastsUrl', icon: 'logo-apple', title: labels.applePodcasts },
  { field: 'spotifyUrl', icon: 'musical-notes', title: labels.spotify },
  { field: 'youtubeUrl', icon: 'logo-youtube', title: labels.youtube },
]

const MESSAGING_LINKS: ChannelLink[] = [
  { field: 'whatsappUrl', icon: 'logo-whatsapp', ...labels.whatsapp },
  { field: 'telegramUrl', icon: 'paper-plane-outline', ...labels.telegram },
]

function renderConfiguredLinks(links: ChannelLink[], channels: Channels): ReactElement[] {
  return links.flatMap(({ field, ...rowProps }) => {
    const url = channels[field]
    return url ? <LinkRow key={field} url={url} target="externalApp" {...rowProps} /> : []
  })
}

export function ChannelLinks({ channels }: { channels: Channels }): ReactElement {
  const copyText = useCopyText(labels.feedCopied)
  const { podcastFeedUrl } = channels
  const podcastRows = renderConfiguredLinks(PODCAST_LINKS, channels)
  const messagingRows = renderConfiguredLinks(MESSAGING_LINKS, channels)
  return (
    <>
      {(podcastRows.length > 0 || podcastFeedUrl !== null) && (
        <ListGroup title={labels.podcast}>
          {podcastRows}
          {podcastFeedUrl !== null && (
            <ListRow
              {...labels.feed}
              icon="logo-rss"
              onPress={() => copyText(podcastFeedUrl)}
              trailing={<Icon name="copy-outline" size={18} color="textSecondary" />}
            />
          )}
        </ListGroup>
      )}
      {messagingRows.length > 0 && <ListGroup title={labels.messaging}>{messagingRows}</ListGroup>}
    </>
  )
}
