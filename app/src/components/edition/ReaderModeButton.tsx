import type { ReactElement } from 'react'

import { IconButton } from '@/components/ui/IconButton'
import { strings } from '@/i18n'
import { usePreferencesStore } from '@/lib/preferences/preferencesStore'

const BUTTON_PROPS = {
  list: { icon: 'list-outline', label: strings.reading.edition.showList },
  swipe: { icon: 'albums-outline', label: strings.reading.edition.showCards },
} as const

type Props = { targetMode: keyof typeof BUTTON_PROPS }

export function ReaderModeButton({ targetMode }: Props): ReactElement {
  return (
    <IconButton
      {...BUTTON_PROPS[targetMode]}
      onPress={() => usePreferencesStore.setState({ readerMode: targetMode })}
    />
  )
}
