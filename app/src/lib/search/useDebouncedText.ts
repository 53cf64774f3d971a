import { useEffect, useState } from 'react'

export const DEBOUNCE_DELAY_MS = 300

/** Returns the last `text` that stayed unchanged for DEBOUNCE_DELAY_MS, or '' until one has. */
export function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState('')
  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedText(text), DEBOUNCE_DELAY_MS)
    return () => clearTimeout(timeout)
  }, [text])
  return debouncedText
}
