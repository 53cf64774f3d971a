import { useEffect } from 'react'

import { useServices } from '@/lib/runtime/useRuntime'

/** Has a screen reader speak `message` when it appears or changes. */
export function useAnnouncement(message: string | undefined): void {
  const { accessibility } = useServices()
  useEffect(() => {
    if (message) accessibility.announce(message)
  }, [accessibility, message])
}
