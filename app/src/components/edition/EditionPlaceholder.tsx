import type { ReactElement, ReactNode } from 'react'

import { Screen } from '@/components/ui/Screen'
import { ScreenScrollView } from '@/components/ui/ScreenScrollView'
import type { IsoDate } from '@/lib/time/ist'

import { ArchiveButton } from './ArchiveButton'
import { EditionHeader } from './EditionHeader'

type Props = { date: IsoDate; isPushed: boolean; children: ReactNode }

/** The screen around a loading, empty or error state. */
export function EditionPlaceholder({ date, isPushed, children }: Props): ReactElement {
  return (
    <Screen hasGlow>
      <ScreenScrollView>
        <EditionHeader date={date} isPushed={isPushed}>
          {!isPushed && <ArchiveButton />}
        </EditionHeader>
        {children}
      </ScreenScrollView>
    </Screen>
  )
}
