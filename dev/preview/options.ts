import type { Services } from '@/services'

/** Browser tests set these before the page loads. */
export type PreviewOptions = {
  apiBaseUrl?: string
  /** Added to the browser's clock, to match a server whose clock was set. */
  clockOffsetMs?: number
  fontScale?: number
  isAirplaneMode?: boolean
  isScreenReaderEnabled?: boolean
  isWifi?: boolean
}

declare global {
  interface Window {
    previewOptions?: PreviewOptions
    previewServices: Services
  }
}

export function getPreviewOptions(): Required<PreviewOptions> {
  return {
    apiBaseUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8000',
    clockOffsetMs: Number(process.env.EXPO_PUBLIC_CLOCK_OFFSET_MS ?? 0),
    fontScale: 1,
    isAirplaneMode: false,
    isScreenReaderEnabled: false,
    isWifi: true,
    ...window.previewOptions,
  }
}
