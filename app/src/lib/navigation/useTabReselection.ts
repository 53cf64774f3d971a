import { useScrollToTop } from 'expo-router'
import { useImperativeHandle, useRef } from 'react'

/** Calls `onReselect` on a press of the current tab, for a screen that has no list to scroll. */
export function useTabReselection(onReselect: () => void): void {
  const handleRef = useRef<{ scrollToTop: () => void }>(null)
  useImperativeHandle(handleRef, () => ({ scrollToTop: onReselect }))
  useScrollToTop(handleRef)
}
