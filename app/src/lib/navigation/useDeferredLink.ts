import { addEventListener } from 'expo-linking'
import { router } from 'expo-router'
import { useEffect, useRef } from 'react'

const APP_SCHEME_PATTERN = /^firstchai:\/+/

/** The router drops a link that arrives before its navigator mounts. This opens it afterwards. */
export function useDeferredLink(isNavigatorMounted: boolean): void {
  const pathRef = useRef<string | null>(null)

  useEffect(() => {
    if (isNavigatorMounted) return
    const subscription = addEventListener('url', ({ url }) => {
      if (APP_SCHEME_PATTERN.test(url)) pathRef.current = url.replace(APP_SCHEME_PATTERN, '/')
    })
    return () => subscription.remove()
  }, [isNavigatorMounted])

  useEffect(() => {
    if (!isNavigatorMounted || pathRef.current === null) return
    router.navigate(pathRef.current)
    pathRef.current = null
  }, [isNavigatorMounted])
}
