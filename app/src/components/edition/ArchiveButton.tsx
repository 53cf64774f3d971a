import { router } from 'expo-router'
import type { ReactElement } from 'react'

import { IconButton } from '@/components/ui/IconButton'
import { strings } from '@/i18n'

export function ArchiveButton(): ReactElement {
  return (
    <IconButton
      icon="calendar-outline"
      label={strings.reading.edition.archive}
      onPress={() => router.navigate('/archive')}
    />
  )
}
