import Ionicons from '@expo/vector-icons/Ionicons'
import type { ReactElement } from 'react'

import { type ColorName, useColors } from '@/theme'

export type IconName = keyof typeof Ionicons.glyphMap

type Props = { name: IconName; size?: number; color?: ColorName }

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 22, color = 'textPrimary' }: Props): ReactElement {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />
}
