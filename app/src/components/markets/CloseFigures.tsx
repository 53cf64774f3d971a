import type { ReactElement } from 'react'

import type { MarketClose } from '@/api/types'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { formatClose } from '@/lib/markets/format'
import type { IsoDate } from '@/lib/time/ist'
import type { TextVariant } from '@/theme'

import { AsOfNote } from './AsOfNote'
import { Change } from './Change'

type Props = {
  close: MarketClose | undefined
  marketDate: IsoDate | undefined
  variant?: TextVariant
}

export function CloseFigures({ close, marketDate, variant = 'control' }: Props): ReactElement {
  if (!close) return <Text color="textSecondary">{strings.reading.markets.unavailable}</Text>
  return (
    <>
      <Text variant={variant} isTabular numberOfLines={1} adjustsFontSizeToFit>
        {formatClose(close)}
      </Text>
      <Change changePct={close.changePct} />
      <AsOfNote tradingDate={close.tradingDate} marketDate={marketDate} />
    </>
  )
}
