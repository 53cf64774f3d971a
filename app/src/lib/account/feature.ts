import type { Feature } from '@/lib/runtime/types'

import { useAccountStore } from './accountStore'

export const accountFeature: Feature = { stores: [useAccountStore] }
