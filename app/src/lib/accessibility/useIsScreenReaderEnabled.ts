import { useEffect, useState } from 'react'

import { useServices } from '@/lib/runtime/useRuntime'

export function useIsScreenReaderEnabled(): boolean {
  const { accessibility } = useServices()
  const [isEnabled, setIsEnabled] = useState(false)
  useEffect(() => {
    void accessibility.isScreenReaderEnabled().then(setIsEnabled)
    return accessibility.onScreenReaderChange(setIsEnabled)
  }, [accessibility])
  return isEnabled
}
