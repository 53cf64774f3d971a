import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { TitleHeader } from '@/components/ui/TitleHeader'
import { useIsNarrow } from '@/lib/layout/useIsNarrow'
import { formatEditionDate, formatEditionTitle, formatStoryDate } from '@/lib/reading/labels'
import type { IsoDate } from '@/lib/time/ist'
import { useToday } from '@/lib/time/useClock'
import { spacing, type TextVariant } from '@/theme'

import { BackButton } from './BackButton'

const MIN_LONG_TITLE_WIDTH = 380

type Props = {
  date: IsoDate
  isPushed: boolean
  /** Replaces the edition's title, in smaller type. */
  compactTitle?: string
  /** Icon buttons. */
  children?: ReactNode
}

export function EditionHeader({ date, isPushed, compactTitle, children }: Props): ReactElement {
  const today = useToday()
  const formatOverline = useIsNarrow() ? formatStoryDate : formatEditionDate
  const longTitleVariant = useIsNarrow(MIN_LONG_TITLE_WIDTH) ? 'sectionTitle' : 'headline'

  function getTitleVariant(): TextVariant | undefined {
    if (compactTitle !== undefined) return 'sectionTitle'
    return date === today ? undefined : longTitleVariant
  }

  return (
    <View style={styles.header}>
      {isPushed && (
        <View style={styles.back}>
          <BackButton />
        </View>
      )}
      <View style={styles.titles}>
        <TitleHeader
          overline={formatOverline(date, today)}
          title={compactTitle ?? formatEditionTitle(date, today)}
          titleVariant={getTitleVariant()}
        >
          {children}
        </TitleHeader>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  back: { paddingTop: spacing.sm },
  titles: { flex: 1 },
})
