/** Distances here are in card widths, and increase towards the last card. */

const OVERSCROLL_RATIO = 0.25
const VELOCITY_PROJECTION_SECONDS = 0.2
const MIN_SWIPE_DISTANCE = 0.3

/** Reduces the part of `position` that lies before the first card or after the last. */
export function dampOverscroll(position: number, lastIndex: number): number {
  'worklet'
  const clampedPosition = Math.min(Math.max(position, 0), lastIndex)
  return clampedPosition + (position - clampedPosition) * OVERSCROLL_RATIO
}

type Release = { startIndex: number; lastIndex: number; distance: number; velocity: number }

/** Returns the index at which a released drag settles: at most one card from `startIndex`. */
export function computeSnapIndex({ startIndex, lastIndex, distance, velocity }: Release): number {
  'worklet'
  const projectedDistance = distance + velocity * VELOCITY_PROJECTION_SECONDS
  const direction = Math.sign(distance)
  if (projectedDistance * direction < MIN_SWIPE_DISTANCE) return startIndex
  return Math.min(Math.max(startIndex + direction, 0), lastIndex)
}
