import { createPersistedStore } from '@/lib/storage/createPersistedStore'
import type { IsoDate } from '@/lib/time/ist'

const MAX_POSITION_COUNT = 30

type PositionState = { positions: { editionId: IsoDate; cardId: string }[] }

/** The current card of each edition, most recently read first. */
export const usePositionStore = createPersistedStore<PositionState>({
  name: 'readingPositions',
  version: 1,
  initialState: { positions: [] },
})

export function findCurrentCardId(
  editionId: IsoDate,
  state: PositionState = usePositionStore.getState(),
): string | undefined {
  return state.positions.find((position) => position.editionId === editionId)?.cardId
}

export function useCurrentCardId(editionId: IsoDate): string | undefined {
  return usePositionStore((state) => findCurrentCardId(editionId, state))
}

/** Called on every scroll event, so an unchanged `cardId` is not written to storage. */
export function setCurrentCardId(editionId: IsoDate, cardId: string): void {
  if (findCurrentCardId(editionId) === cardId) return
  usePositionStore.setState(({ positions }) => {
    const otherPositions = positions.filter((position) => position.editionId !== editionId)
    return { positions: [{ editionId, cardId }, ...otherPositions].slice(0, MAX_POSITION_COUNT) }
  })
}
