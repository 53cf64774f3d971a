import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/ui/Text'
import { radii, useColors } from '@/theme'

export const AVATAR_SIZE = 36

type Props = { nickname: string; isSelf: boolean }

export function Avatar({ nickname, isSelf }: Props): ReactElement {
  const colors = useColors()
  const initial = /[^_ ]/u.exec(nickname)?.[0] ?? '_'
  return (
    <View
      aria-hidden
      style={[styles.circle, { backgroundColor: isSelf ? colors.brand : colors.cardMuted }]}
    >
      <Text variant="captionStrong" color={isSelf ? 'onPrimary' : 'textSecondary'} isScaleCapped>
        {initial.toUpperCase()}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: radii.pill,
  },
})
