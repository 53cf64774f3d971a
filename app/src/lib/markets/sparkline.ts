type Box = { width: number; height: number; inset: number }

type Point = { x: number; y: number }

/** Scales `values` to fill `box`. Equal values give a level line through its middle. */
export function computeSparklinePoints(values: number[], { width, height, inset }: Box): Point[] {
  if (values.length < 2) return []
  const maximum = Math.max(...values)
  const range = maximum - Math.min(...values)
  return values.map((value, index) => ({
    x: inset + (index / (values.length - 1)) * (width - 2 * inset),
    y: inset + (range === 0 ? 0.5 : (maximum - value) / range) * (height - 2 * inset),
  }))
}
