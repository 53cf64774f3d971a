import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Divider } from '@/components/ui/Divider'
import { IconButton } from '@/components/ui/IconButton'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { useCopyText } from '@/lib/clipboard/useCopyText'
import { MAX_MEMBER_COUNT } from '@/lib/leagues/rules'
import { shareInvite } from '@/lib/leagues/shareInvite'
import type { League } from '@/lib/leagues/types'
import { useServices } from '@/lib/runtime/useRuntime'
import { sizes, spacing } from '@/theme'

export function InviteCard({ league }: { league: League }): ReactElement {
  const { sharing } = useServices()
  const { label, spokenCode, copy, copied, share, soloPrompt, fullNotice } = strings.leagues.invite
  const copyText = useCopyText(copied)
  const isFull = league.memberCount >= MAX_MEMBER_COUNT
  return (
    <Card style={styles.card}>
      <View style={[styles.row, styles.wrappingRow]}>
        <View accessible role="group" aria-label={spokenCode(league.code)}>
          <Text variant="label" color="textSecondary" isScaleCapped>
            {label}
          </Text>
          <Text variant="sectionTitle" isScaleCapped style={styles.code}>
            {league.code}
          </Text>
        </View>
        <View style={styles.row}>
          <IconButton
            icon="copy-outline"
            fill="cardMuted"
            label={copy}
            onPress={() => copyText(league.code)}
          />
          <Button
            label={share}
            isDisabled={isFull}
            onPress={() => shareInvite(sharing, league)}
            style={styles.share}
          />
        </View>
      </View>
      {(league.memberCount === 1 || isFull) && (
        <>
          <Divider />
          <Text color="textSecondary">{isFull ? fullNotice : soloPrompt}</Text>
        </>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.xs },
  code: { letterSpacing: 3 },
  share: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
})
