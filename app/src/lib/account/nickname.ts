import { onlineManager } from '@tanstack/react-query'
import type { AxiosRequestConfig } from 'axios'

import { hasErrorCode } from '@/api/ApiError'
import type { Schemas } from '@/api/types'
import type { Runtime } from '@/lib/runtime/types'

import { useAccountStore } from './accountStore'
import { type Profile, storeProfile } from './queries'
import { normaliseName } from './validation'

const ONBOARDING_TIMEOUT_MS = 3_000

let pendingSaveCount = 0

export function isInvalidNicknameError(error: unknown): boolean {
  return hasErrorCode(error, 'INVALID_NICKNAME')
}

/** Does nothing during a save: that refusal concerns the new text, and its caller handles it. */
export function markNicknameRefused(): void {
  if (pendingSaveCount === 0 && useAccountStore.getState().isOnboarded) {
    useAccountStore.setState({ isNicknameRefused: true })
  }
}

/** The device header names only a new user. This also renames one that a reinstall left behind. */
export async function saveNickname(
  runtime: Runtime,
  text: string,
  config?: AxiosRequestConfig,
): Promise<void> {
  const body: Schemas['NicknameRequest'] = { nickname: normaliseName(text) }
  pendingSaveCount += 1
  try {
    const { data: profile } = await runtime.api.put<Profile>('/users/me', body, config)
    await storeProfile(runtime, profile)
  } finally {
    pendingSaveCount -= 1
  }
}

function queueNickname(text: string): void {
  useAccountStore.setState({ nickname: normaliseName(text), isNicknamePending: true })
}

/** Rejects only with INVALID_NICKNAME. After any other failure the nickname is sent later. */
export async function saveOrQueueNickname(runtime: Runtime, text: string): Promise<void> {
  if (!onlineManager.isOnline()) return queueNickname(text)
  try {
    await saveNickname(runtime, text, { timeout: ONBOARDING_TIMEOUT_MS })
  } catch (error) {
    if (isInvalidNicknameError(error)) throw error
    queueNickname(text)
  }
}

export async function sendPendingNickname(runtime: Runtime): Promise<void> {
  const { nickname, isNicknamePending } = useAccountStore.getState()
  if (!isNicknamePending || pendingSaveCount > 0) return
  try {
    await saveNickname(runtime, nickname)
  } catch (error) {
    if (isInvalidNicknameError(error)) markNicknameRefused()
  }
}
