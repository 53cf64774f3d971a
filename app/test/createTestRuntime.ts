import MockAdapter from 'axios-mock-adapter'

import { createRuntime } from '@/lib/runtime/createRuntime'

import { NOW } from './factories/editions'
import { createFakeServices } from './fakeServices'

/** Sets fake timers to `now`. `server` answers 404 on every route that a test has not mocked. */
export function createTestRuntime({ now = NOW, services = createFakeServices() } = {}) {
  jest.useFakeTimers({ now: new Date(now) })
  const runtime = createRuntime(services)
  return { ...runtime, services, server: new MockAdapter(runtime.api) }
}
