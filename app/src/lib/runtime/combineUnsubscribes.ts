import type { Unsubscribe } from '@/services/types'

export function combineUnsubscribes(unsubscribes: Unsubscribe[]): Unsubscribe {
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe())
}
