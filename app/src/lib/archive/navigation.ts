import { router } from 'expo-router'

import type { IsoDate } from '@/lib/time/ist'

export function openEdition(date: IsoDate): void {
  router.navigate(`/editions/${date}`)
}
