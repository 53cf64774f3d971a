import type { ReactElement } from 'react'

import { Banner } from '@/components/ui/Banner'
import { strings } from '@/i18n'
import { useTodayStore } from '@/lib/reading/todayStore'
import type { IsoDate } from '@/lib/time/ist'

export function NewEditionOffer({ editionId }: { editionId: IsoDate }): ReactElement {
  const { newEdition, readNow } = strings.reading.today
  const showEdition = (): void => useTodayStore.setState({ pinnedEditionId: editionId })
  return (
    <Banner
      icon="sunny-outline"
      message={newEdition}
      action={{ label: readNow, onPress: showEdition }}
    />
  )
}
