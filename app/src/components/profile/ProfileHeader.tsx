import { router } from 'expo-router'
import { type ReactElement, useState } from 'react'

import { NicknameSheet } from '@/components/account/NicknameSheet'
import { IconButton } from '@/components/ui/IconButton'
import { Text } from '@/components/ui/Text'
import { TitleHeader } from '@/components/ui/TitleHeader'
import { strings } from '@/i18n'
import { useAccountStore } from '@/lib/account/accountStore'

// A longer nickname would break inside a word beside the buttons, so it gets its own line.
const MAX_TITLE_LENGTH = 12

export function ProfileHeader(): ReactElement {
  const nickname = useAccountStore((account) => account.nickname)
  const [isEditing, setIsEditing] = useState(false)
  const isNicknameLong = nickname.length > MAX_TITLE_LENGTH
  const { editNickname, settings } = strings.profile
  return (
    <>
      <TitleHeader title={isNicknameLong ? strings.common.tabs.profile : nickname}>
        <IconButton icon="pencil" label={editNickname} onPress={() => setIsEditing(true)} />
        <IconButton
          icon="settings-outline"
          label={settings}
          onPress={() => router.navigate('/settings')}
        />
      </TitleHeader>
      {isNicknameLong && (
        <Text role="heading" variant="sectionTitle" isScaleCapped>
          {nickname}
        </Text>
      )}
      <NicknameSheet isOpen={isEditing} onClose={() => setIsEditing(false)} />
    </>
  )
}
