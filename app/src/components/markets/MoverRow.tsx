import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Mover } from '@/api/types'
import { SourceLabel } from '@/components/stories/SourceLabel'
import { PressableScale } from '@/components/ui/PressableScale'
import { Text } from '@/components/ui/Text'
import { useOpenLink } from '@/lib/links/useOpenLink'
import { spacing } from '@/theme'

import { Change } from './Change'

export function MoverRow({ mover }: { mover: Mover }): ReactElement {
  const openLink = useOpenLink('inAppBrowser')
  const { sourceName, sourceUrl } = mover
  const content = (
    <>
      <View style={styles.titleLine}>
        <Text variant="control" style={styles.name}>
          {mover.companyName}
        </Text>
        <Change changePct={mover.changePct} hasFill />
      </View>
      <Text color="textSecondary">{mover.reason}</Text>
      {sourceName !== null && <SourceLabel name={sourceName} />}
    </>
  )
  if (sourceUrl === null) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    )
  }
  return (
    <PressableScale role="link" onPress={() => openLink(sourceUrl)} style={styles.row}>
      {content}
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.md },
  titleLine: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  name: { flex: 1 },
})
