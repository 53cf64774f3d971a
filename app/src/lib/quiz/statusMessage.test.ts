import { NICKNAME_REFUSAL } from '@test/factories/account'
import { createAttempt } from '@test/factories/quizzes'

import { getStatusMessage } from './statusMessage'

const failure = { code: 'EXAMPLE', message: 'The reason.' }

test.each([
  [{ status: 'counted' }, null],
  [{ status: 'queued' }, null],
  [{ failure }, 'Waiting to count. Your answers are saved, and need to reach us before 23:59 IST.'],
  [{ failure: NICKNAME_REFUSAL }, 'Waiting to count. Choose another nickname before 23:59 IST.'],
  [{ status: 'refused', failure }, 'We couldn’t count Friday’s answers. The reason.'],
  [
    { status: 'uncounted' },
    'This try at Friday’s quiz didn’t count. Only your first one before 23:59 IST does.',
  ],
])('before the deadline, %j gives %j', (overrides, expected) => {
  expect(getStatusMessage(createAttempt(overrides), { isOpen: true })).toBe(expected)
})

test.each([
  [{ failure }, 'We couldn’t confirm Friday’s answers before 23:59 IST, so they may not count.'],
  [{ status: 'late' }, 'Friday’s answers reached us after 23:59 IST, so they didn’t count.'],
])('after the deadline, %j gives %j', (overrides, expected) => {
  expect(getStatusMessage(createAttempt(overrides), { isOpen: false })).toBe(expected)
})
