import { router } from 'expo-router'
import { type ReactElement, useState } from 'react'

import { NicknameSheet } from '@/components/account/NicknameSheet'
import { IconButton } from '@/components/ui/IconButton'
import { TitleHeader } from '@/components/ui/TitleHeader'
import { strings } from '@/i18n'
import { useAccountStore } from '@/lib/account/accountStore'

const MAX_LENGTH_AT_TITLE_SIZE = 11

export function ProfileHeader(): ReactElement {
  const nickname = useAccountStore((account) => account.nickname)
  const [isEditing, setIsEditing] = useState(false)
  const { editNickname, settings } = strings.profile
  return (
    <>
      <TitleHeader
        title={nickname}
        titleVariant={nickname.length > MAX_LENGTH_AT_TITLE_SIZE ? 'sectionTitle' : undefined}
      >
        <IconButton icon="pencil" label={editNickname} onPress={() => setIsEditing(true)} />
        <IconButton
          icon="settings-outline"
          label={settings}
          onPress={() => router.navigate('/settings')}
        />
      </TitleHeader>
      <NicknameSheet isOpen={isEditing} onClose={() => setIsEditing(false)} />
    </>
  )
}
