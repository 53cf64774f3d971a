import { createPersistedStore } from '@/lib/storage/createPersistedStore'
import type { IsoDate } from '@/lib/time/ist'

const MAX_POSITION_COUNT = 30

type Position = { editionId: IsoDate; cardId: string }

/** The current card of each edition, most recently read first. */
export const usePositionStore = createPersistedStore<{ positions: Position[] }>({
  name: 'readingPositions',
  version: 1,
  initialState: { positions: [] },
})

export function useCurrentCardId(editionId: IsoDate): string | undefined {
  return usePositionStore(
    ({ positions }) => positions.find((position) => position.editionId === editionId)?.cardId,
  )
}

export function setCurrentCardId(editionId: IsoDate, cardId: string): void {
  usePositionStore.setState(({ positions }) => {
    const otherPositions = positions.filter((position) => position.editionId !== editionId)
    return { positions: [{ editionId, cardId }, ...otherPositions].slice(0, MAX_POSITION_COUNT) }
  })
}
