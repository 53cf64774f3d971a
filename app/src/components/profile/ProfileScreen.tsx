import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { RecoveryCodeRow } from '@/components/account/RecoveryCodeRow'
import { BadgeGrid } from '@/components/badges/BadgeGrid'
import { SavedStoriesRow } from '@/components/saved/SavedStoriesRow'
import { Banner } from '@/components/ui/Banner'
import { Icon } from '@/components/ui/Icon'
import { ListGroup } from '@/components/ui/ListGroup'
import { StaleContentBanner } from '@/components/ui/StaleContentBanner'
import { TabScreen } from '@/components/ui/TabScreen'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { useProfileQuery } from '@/lib/account/queries'
import { spacing } from '@/theme'

import { ProfileHeader } from './ProfileHeader'
import { ProfileSkeleton } from './ProfileSkeleton'
import { StatsCard } from './StatsCard'

export function ProfileScreen(): ReactElement {
  const query = useProfileQuery()
  const profile = query.data
  // A refetch without data returns to the pending status, but keeps errorUpdateCount.
  const isUnavailable = !profile && query.errorUpdateCount > 0
  const { retry, retrying } = strings.common.staleContent
  return (
    <TabScreen onRefresh={query.refetch}>
      <ProfileHeader />
      <StaleContentBanner query={query} />
      {isUnavailable && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message={strings.profile.unavailable}
          action={{ label: query.isFetching ? retrying : retry, onPress: query.refetch }}
        />
      )}
      {profile || isUnavailable ? (
        <>
          <StatsCard profile={profile} />
          {profile && <BadgeGrid profile={profile} />}
        </>
      ) : (
        <ProfileSkeleton />
      )}
      <ListGroup>
        <SavedStoriesRow />
        <RecoveryCodeRow />
      </ListGroup>
      <View style={styles.warning}>
        <Icon name="information-circle-outline" size={18} color="textSecondary" />
        <Text variant="caption" color="textSecondary" style={styles.warningText}>
          {strings.profile.reinstallWarning}
        </Text>
      </View>
    </TabScreen>
  )
}

const styles = StyleSheet.create({
  warning: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.xs },
  warningText: { flex: 1 },
})
