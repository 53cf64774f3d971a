import type { ReactElement } from 'react'
import type { TextProps } from 'react-native'

import { Text } from '@/components/ui/Text'
import { useIsNarrow } from '@/lib/layout/useIsNarrow'

/** Below these widths, a long word no longer fits on one line. */
const MIN_WIDTHS = { headline: 280, sectionTitle: 250 }

type Props = TextProps & { variant: keyof typeof MIN_WIDTHS }

/** A heavy headline, which starts from a smaller size when the system text is large. */
export function StoryHeadline({ variant, ...textProps }: Props): ReactElement {
  return <Text variant={useIsNarrow(MIN_WIDTHS[variant]) ? 'tileTitle' : variant} {...textProps} />
}
