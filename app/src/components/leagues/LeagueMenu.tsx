import { type ReactElement, useState } from 'react'

import { IconButton } from '@/components/ui/IconButton'
import { strings } from '@/i18n'
import { deleteLeague, leaveLeague, renameLeague, resetInviteCode } from '@/lib/leagues/actions'
import { getLeaveMessage } from '@/lib/leagues/members'
import type { Ranking } from '@/lib/leagues/types'
import { goToTab } from '@/lib/navigation/navigate'
import { useRuntime } from '@/lib/runtime/useRuntime'

import { ConfirmActionSheet } from './ConfirmActionSheet'
import { NAME_FIELD } from './fields'
import { LeagueFormSheet } from './LeagueFormSheet'
import { type LeagueAction, LeagueMenuSheet } from './LeagueMenuSheet'

/** The options button of a league, with the sheet of each action. */
export function LeagueMenu({ ranking }: { ranking: Ranking }): ReactElement {
  const runtime = useRuntime()
  const [activeSheet, setActiveSheet] = useState<LeagueAction | 'menu' | null>(null)
  const { league, userId } = ranking
  const labels = strings.leagues

  function closeSheet(): void {
    setActiveSheet(null)
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={labels.menu.title}
        onPress={() => setActiveSheet('menu')}
      />
      <LeagueMenuSheet
        isOpen={activeSheet === 'menu'}
        onClose={closeSheet}
        ranking={ranking}
        onSelect={setActiveSheet}
      />
      <LeagueFormSheet
        isOpen={activeSheet === 'rename'}
        onClose={closeSheet}
        title={labels.rename.title}
        field={NAME_FIELD}
        defaultValue={league.name}
        submitLabel={labels.rename.submit}
        send={(name) => renameLeague(runtime, league.id, name)}
        onSuccess={closeSheet}
      />
      <ConfirmActionSheet
        isOpen={activeSheet === 'resetCode'}
        onClose={closeSheet}
        labels={labels.resetCode}
        message={labels.resetCode.message(league.code)}
        send={() => resetInviteCode(runtime, league.id)}
      />
      <ConfirmActionSheet
        isOpen={activeSheet === 'leave'}
        onClose={closeSheet}
        labels={labels.leave}
        message={getLeaveMessage(ranking)}
        send={() => leaveLeague(runtime, league.id, userId)}
        onSuccess={() => goToTab('/leagues')}
      />
      <ConfirmActionSheet
        isOpen={activeSheet === 'delete'}
        onClose={closeSheet}
        labels={labels.delete}
        message={labels.delete.message(league.name)}
        send={() => deleteLeague(runtime, league.id)}
        onSuccess={() => goToTab('/leagues')}
      />
    </>
  )
}
