import { useIsFocused } from 'expo-router'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Screen } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { cleanInviteCode } from '@/lib/leagues/inviteCode'
import { openLeague } from '@/lib/leagues/navigation'
import type { League } from '@/lib/leagues/types'
import { goBack, goToTab } from '@/lib/navigation/navigate'
import { spacing } from '@/theme'

import { JoinSheet } from './JoinSheet'
import { PodiumArtwork } from './PodiumArtwork'

/** Back from the league then leads to the list, not to the invitation. */
function showJoinedLeague(league: League): void {
  goToTab('/leagues')
  openLeague(league.id)
}

/** The target of an invite link. Joining reveals the reader's scores, so it waits for a tap. */
export function InviteScreen({ code }: { code: string }): ReactElement {
  const isFocused = useIsFocused()
  return (
    <Screen hasGlow>
      <View style={styles.content}>
        <Text role="heading" variant="screenTitle" isCentered isScaleCapped>
          {strings.leagues.join.invitedTitle}
        </Text>
        <PodiumArtwork />
      </View>
      <JoinSheet
        isOpen={isFocused}
        onClose={goBack}
        defaultValue={cleanInviteCode(code)}
        onSuccess={showJoinedLeague}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.xl, height: '55%' },
})
