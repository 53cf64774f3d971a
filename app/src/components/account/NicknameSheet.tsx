import type { ReactElement } from 'react'

import { Sheet } from '@/components/ui/Sheet'
import { strings } from '@/i18n'
import { useAccountStore } from '@/lib/account/accountStore'

import { NicknameForm } from './NicknameForm'

type Props = { isOpen: boolean; onClose: () => void }

export function NicknameSheet({ isOpen, onClose }: Props): ReactElement {
  const nickname = useAccountStore((account) => account.nickname)
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={strings.account.nickname.editTitle}>
      <NicknameForm defaultValue={nickname} onSaved={onClose} />
    </Sheet>
  )
}
