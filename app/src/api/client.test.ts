import MockAdapter from 'axios-mock-adapter'

import { isRefusal, isUnreachableError } from './ApiError'
import { createApiClient } from './client'

function createClient() {
  const client = createApiClient({
    baseUrl: 'https://firstchai.example.com',
    getDeviceHeader: async () => 'device-header',
  })
  return { client, server: new MockAdapter(client) }
}

async function getRequestError(configureReply) {
  const { client, server } = createClient()
  configureReply(server.onGet('/route'))
  return client.get('/route').catch((error) => error)
}

test('a request carries the device header and a 10 s timeout', async () => {
  const { client, server } = createClient()
  server.onGet('/route').reply(200, {})

  await client.get('/route')

  expect(server.history.get[0]).toMatchObject({
    headers: { 'X-Device-Id': 'device-header' },
    timeout: 10_000,
  })
})

test('an error response keeps its code and message', async () => {
  const body = { code: 'LEAGUE_FULL', message: 'League is full' }

  const error = await getRequestError((route) => route.reply(409, body))

  expect(error).toMatchObject({ ...body, status: 409 })
})

test.each([
  ['HTML with status 200', (route) => route.reply(200, '<html>Sign in to Wi-Fi</html>')],
  ['HTML with status 403', (route) => route.reply(403, '<html>Blocked</html>')],
  ['a timeout', (route) => route.timeout()],
  ['a network error', (route) => route.networkError()],
])('%s means that the server is unreachable', async (_name, configureReply) => {
  expect(isUnreachableError(await getRequestError(configureReply))).toBe(true)
})

test.each([
  [404, true],
  [422, true],
  [429, false],
  [503, false],
])('isRefusal for status %i is %s', async (status, expected) => {
  const error = await getRequestError((route) => route.reply(status, { code: 'X', message: 'x' }))

  expect(isRefusal(error)).toBe(expected)
})
