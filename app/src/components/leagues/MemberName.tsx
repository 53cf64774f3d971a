import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { typography } from '@/theme'

type Props = { nickname: string; isSelf: boolean }

export function MemberName({ nickname, isSelf }: Props): ReactElement {
  return (
    <Text variant="control">
      {isSelf ? `${nickname} ` : nickname}
      {isSelf && (
        <Text variant="captionStrong" color="brand" style={styles.marker}>
          {strings.leagues.row.you}
        </Text>
      )}
    </Text>
  )
}

// The marker shares the nickname's line, so it must not change that line's height.
const styles = StyleSheet.create({ marker: { lineHeight: typography.control.lineHeight } })
