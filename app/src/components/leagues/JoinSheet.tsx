import type { ReactElement } from 'react'

import { strings } from '@/i18n'
import { joinLeague } from '@/lib/leagues/actions'
import type { League } from '@/lib/leagues/types'
import { useRuntime } from '@/lib/runtime/useRuntime'

import { CODE_FIELD } from './fields'
import { LeagueFormSheet } from './LeagueFormSheet'

type Props = {
  isOpen: boolean
  onClose: () => void
  defaultValue?: string
  onSuccess: (league: League) => void
}

export function JoinSheet(props: Props): ReactElement {
  const runtime = useRuntime()
  const { title, message, submit } = strings.leagues.join
  return (
    <LeagueFormSheet
      {...props}
      title={title}
      message={message}
      field={CODE_FIELD}
      submitLabel={submit}
      send={(text) => joinLeague(runtime, text)}
    />
  )
}
