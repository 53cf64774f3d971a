import type { ReactElement } from 'react'

import { IconButton } from '@/components/ui/IconButton'
import { strings } from '@/i18n'
import { goBack } from '@/lib/navigation/navigate'

export function BackButton(): ReactElement {
  return <IconButton icon="arrow-back" label={strings.common.back} onPress={goBack} />
}
