import type { ReactElement } from 'react'

import { strings } from '@/i18n'
import { createLeague } from '@/lib/leagues/actions'
import { MAX_MEMBER_COUNT } from '@/lib/leagues/rules'
import type { League } from '@/lib/leagues/types'
import { useRuntime } from '@/lib/runtime/useRuntime'

import { NAME_FIELD } from './fields'
import { LeagueFormSheet } from './LeagueFormSheet'

type Props = { isOpen: boolean; onClose: () => void; onSuccess: (league: League) => void }

export function CreateSheet(props: Props): ReactElement {
  const runtime = useRuntime()
  const { title, message, submit } = strings.leagues.create
  return (
    <LeagueFormSheet
      {...props}
      title={title}
      message={message(MAX_MEMBER_COUNT)}
      field={NAME_FIELD}
      submitLabel={submit}
      send={(name) => createLeague(runtime, name)}
    />
  )
}
