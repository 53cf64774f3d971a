import type { Feature } from '@/lib/runtime/types'

export const readingFeature: Feature = {}
