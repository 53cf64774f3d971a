import type { Feature } from '@/lib/runtime/types'

import { usePreferencesStore } from './preferencesStore'

export const preferencesFeature: Feature = { stores: [usePreferencesStore] }
