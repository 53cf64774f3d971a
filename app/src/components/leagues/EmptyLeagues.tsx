import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/Button'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { spacing } from '@/theme'

import { PodiumArtwork } from './PodiumArtwork'

type Props = { onCreate: () => void; onJoin: () => void }

export function EmptyLeagues({ onCreate, onJoin }: Props): ReactElement {
  const { list, create, join } = strings.leagues
  return (
    <View style={styles.container}>
      <PodiumArtwork />
      <View style={styles.group}>
        <Text role="heading" variant="sectionTitle" isCentered>
          {list.emptyTitle}
        </Text>
        <Text color="textSecondary" isCentered>
          {list.emptyMessage}
        </Text>
      </View>
      <View style={styles.group}>
        <Button icon="add" label={create.title} onPress={onCreate} />
        <Button variant="outline" icon="key-outline" label={join.title} onPress={onJoin} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    width: '100%',
    maxWidth: 330,
  },
  group: { gap: spacing.sm },
})
