import axios, { type AxiosInstance, type AxiosResponse, isAxiosError } from 'axios'

import { ApiError } from './ApiError'
import type { Schemas } from './types'

const REQUEST_TIMEOUT_MS = 10_000

type ClientOptions = {
  baseUrl: string
  getDeviceHeader: () => Promise<string>
}

/** Creates a client whose failed requests reject with ApiError. */
export function createApiClient({ baseUrl, getDeviceHeader }: ClientOptions): AxiosInstance {
  // The platform's HTTP cache revalidates with the server's ETag, so no code here does.
  const client = axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS })
  client.interceptors.request.use(async (request) => {
    request.headers.set('X-Device-Id', await getDeviceHeader())
    return request
  })
  client.interceptors.response.use(requireJsonBody, throwApiError)
  return client
}

/** A captive portal answers every request with its own page and status 200. */
function requireJsonBody(response: AxiosResponse<unknown>): AxiosResponse<unknown> {
  const isJson = typeof response.data === 'object' && response.data !== null
  if (!isJson && response.status !== 204) {
    throw new ApiError('UNREACHABLE', `Response with status ${response.status} is not JSON`, null)
  }
  return response
}

function throwApiError(error: unknown): never {
  if (!isAxiosError<Partial<Schemas['ErrorResponse']> | null>(error)) throw error
  const { response } = error
  if (typeof response?.data?.code === 'string' && typeof response.data.message === 'string') {
    throw new ApiError(response.data.code, response.data.message, response.status)
  }
  throw new ApiError('UNREACHABLE', error.message, null)
}
