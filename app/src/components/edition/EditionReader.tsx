import type { ReactElement } from 'react'

import { SwipeReader } from '@/components/swipe/SwipeReader'
import { usePreferencesStore } from '@/lib/preferences/preferencesStore'

import { EditionList } from './EditionList'
import type { ReaderProps } from './types'

/** Both modes start at the edition's stored position, and update it. */
export function EditionReader(props: ReaderProps): ReactElement {
  const readerMode = usePreferencesStore((preferences) => preferences.readerMode)
  return readerMode === 'swipe' ? <SwipeReader {...props} /> : <EditionList {...props} />
}
