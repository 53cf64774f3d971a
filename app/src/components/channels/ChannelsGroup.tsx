import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon } from '@/components/ui/Icon'
import { ListGroup } from '@/components/ui/ListGroup'
import { ListRow } from '@/components/ui/ListRow'
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton'
import { strings } from '@/i18n'
import { useChannelsQuery } from '@/lib/channels/queries'
import { sizes, spacing } from '@/theme'

import { ChannelLinks } from './ChannelLinks'

const SKELETON_WIDTHS = ['50%', '30%', '40%'] as const

/** The podcast and messaging links that the server has configured. */
export function ChannelsGroup(): ReactElement {
  const query = useChannelsQuery()
  const { title, loadFailed, retry } = strings.settings.channels
  if (query.data) return <ChannelLinks channels={query.data} />
  if (query.isError) {
    return (
      <ListGroup title={title}>
        <ListRow
          icon="cloud-offline-outline"
          title={loadFailed}
          subtitle={retry}
          onPress={() => void query.refetch()}
          trailing={<Icon name="refresh" size={18} color="textSecondary" />}
        />
      </ListGroup>
    )
  }
  return (
    <SkeletonGroup>
      <ListGroup title={title}>
        {SKELETON_WIDTHS.map((width) => (
          <View key={width} style={styles.skeletonRow}>
            <Skeleton width={22} height={22} />
            <Skeleton width={width} height={16} />
          </View>
        ))}
      </ListGroup>
    </SkeletonGroup>
  )
}

const styles = StyleSheet.create({
  skeletonRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    height: sizes.button,
  },
})
