import type { ReactElement } from 'react'

import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { formatShortDate } from '@/lib/time/format'
import type { IsoDate } from '@/lib/time/ist'

type Props = { tradingDate: IsoDate; marketDate: IsoDate | undefined }

/** Dates a figure that its market's trading date does not cover. */
export function AsOfNote({ tradingDate, marketDate }: Props): ReactElement | null {
  if (tradingDate === marketDate) return null
  return (
    <Text variant="caption" color="textSecondary">
      {strings.reading.markets.asOf(formatShortDate(tradingDate))}
    </Text>
  )
}
