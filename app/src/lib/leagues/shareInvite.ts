import { strings } from '@/i18n'
import { showToast } from '@/lib/toast/toastStore'
import type { Sharing } from '@/services/types'

import type { League } from './types'

export function shareInvite(sharing: Sharing, { name, code, inviteUrl }: League): void {
  sharing
    .shareText(strings.leagues.invite.message(name, code, inviteUrl))
    .catch(() => showToast(strings.common.errors.unexpected))
}
