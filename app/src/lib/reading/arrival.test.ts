import { getIstTimestamp } from '@/lib/time/ist'
import { TODAY, YESTERDAY } from '@test/factories/editions'

import { getArrivalStatus } from './arrival'

test.each([
  [TODAY, '06:10', '06:10', 'published'],
  [YESTERDAY, '06:59', undefined, 'due'],
  [YESTERDAY, '07:00', '07:00', 'late'],
  [YESTERDAY, '07:30', '06:59', 'unknown'],
  [YESTERDAY, '07:30', undefined, 'unknown'],
])('edition %s at %s, checked at %s, is %s', (latestEditionId, time, checkTime, expected) => {
  const status = getArrivalStatus({
    latestEditionId,
    now: getIstTimestamp(TODAY, time),
    checkTime: checkTime && getIstTimestamp(TODAY, checkTime),
  })

  expect(status).toBe(expected)
})
