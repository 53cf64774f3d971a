import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { SectionHeading } from '@/components/ui/SectionHeading'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import type { Profile } from '@/lib/account/queries'
import { goToTab } from '@/lib/navigation/navigate'
import { listBadges } from '@/lib/profile/badges'
import { useToday } from '@/lib/time/useClock'
import { spacing } from '@/theme'

import { BadgeTile } from './BadgeTile'

export function BadgeGrid({ profile }: { profile: Profile }): ReactElement {
  const today = useToday()
  const badges = listBadges(profile)
  const labels = strings.profile.badges
  return (
    <>
      <SectionHeading
        title={labels.title}
        detail={labels.progress(profile.badges.length, badges.length)}
      />
      <Card style={styles.card}>
        {profile.badges.length === 0 && (
          <View style={styles.prompt}>
            <Text color="textSecondary" isCentered>
              {labels.empty}
            </Text>
            <Button icon="flash" label={labels.emptyAction} onPress={() => goToTab('/quiz')} />
          </View>
        )}
        <View style={styles.grid}>
          {badges.map((badge) => (
            <BadgeTile key={badge.type} badge={badge} today={today} />
          ))}
        </View>
      </Card>
    </>
  )
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  prompt: {
    gap: spacing.md,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
})
