import type { ReactElement } from 'react'

import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { strings } from '@/i18n'

export function SearchOfflineState({ onClose }: { onClose: () => void }): ReactElement {
  const { offline, browse } = strings.archive.search
  return (
    <EmptyState icon="cloud-offline-outline" {...offline}>
      <Button label={browse} onPress={onClose} />
    </EmptyState>
  )
}
