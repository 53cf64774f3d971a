import { Image } from 'expo-image'
import type { ReactElement } from 'react'

const CORNER_RATIO = 0.22

export function AppLogo({ size }: { size: number }): ReactElement {
  return (
    <Image
      source={require('../../../assets/icon.png')}
      accessibilityLabel=""
      aria-hidden
      style={{ width: size, height: size, borderRadius: size * CORNER_RATIO }}
    />
  )
}
