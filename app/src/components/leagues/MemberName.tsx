import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'

type Props = { nickname: string; isSelf: boolean }

export function MemberName({ nickname, isSelf }: Props): ReactElement {
  return (
    <View style={styles.line}>
      <Text variant="control" style={styles.nickname}>
        {nickname}
      </Text>
      {isSelf && (
        <Text variant="captionStrong" color="brand">
          {strings.leagues.row.you}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  nickname: { maxWidth: '100%' },
})
