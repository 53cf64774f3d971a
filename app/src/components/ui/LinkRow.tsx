import type { ReactElement } from 'react'

import { useOpenLink } from '@/lib/links/useOpenLink'

import { Icon, type IconName } from './Icon'
import { ListRow } from './ListRow'

type Props = {
  url: string
  target: Parameters<typeof useOpenLink>[0]
  title: string
  subtitle?: string
  icon?: IconName
}

export function LinkRow({ url, target, ...rowProps }: Props): ReactElement {
  const openLink = useOpenLink(target)
  return (
    <ListRow
      {...rowProps}
      role="link"
      onPress={() => openLink(url)}
      trailing={<Icon name="open-outline" size={18} color="textSecondary" />}
    />
  )
}
