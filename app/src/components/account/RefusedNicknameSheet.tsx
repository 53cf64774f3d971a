import { type ReactElement, useState } from 'react'

import { Sheet } from '@/components/ui/Sheet'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { useAccountStore } from '@/lib/account/accountStore'

import { NicknameForm } from './NicknameForm'

function closeSheet(): void {
  useAccountStore.setState({ isNicknameRefused: false })
}

function RefusalMessage(): ReactElement {
  // Read once, so that the closing sheet does not name the nickname that was just accepted.
  const [nickname] = useState(useAccountStore.getState().nickname)
  return <Text color="textSecondary">{strings.account.nickname.refused(nickname)}</Text>
}

/** Reading needs no nickname, so the reader can close this. The next refusal opens it again. */
export function RefusedNicknameSheet(): ReactElement {
  const isOpen = useAccountStore((account) => account.isNicknameRefused)
  return (
    <Sheet isOpen={isOpen} onClose={closeSheet} title={strings.account.nickname.refusedTitle}>
      <RefusalMessage />
      <NicknameForm defaultValue="" onSaved={closeSheet} />
    </Sheet>
  )
}
