import type { ReactElement } from 'react'

import { Sheet } from '@/components/ui/Sheet'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { useAccountStore } from '@/lib/account/accountStore'

import { NicknameForm } from './NicknameForm'

function closeSheet(): void {
  useAccountStore.setState({ isNicknameRefused: false })
}

/** Reading needs no nickname, so the reader can close this. The next refusal opens it again. */
export function RefusedNicknameSheet(): ReactElement {
  const isOpen = useAccountStore((account) => account.isNicknameRefused)
  const nickname = useAccountStore((account) => account.nickname)
  return (
    <Sheet isOpen={isOpen} onClose={closeSheet} title={strings.account.nickname.refusedTitle}>
      <Text color="textSecondary">{strings.account.nickname.refused(nickname)}</Text>
      <NicknameForm defaultValue="" onSaved={closeSheet} />
    </Sheet>
  )
}
