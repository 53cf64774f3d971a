import type { ReactElement } from 'react'

import { ListGroup } from '@/components/ui/ListGroup'
import { ListRow } from '@/components/ui/ListRow'
import { Sheet } from '@/components/ui/Sheet'
import { strings } from '@/i18n'
import { isOwnLeague } from '@/lib/leagues/members'
import { openMembers } from '@/lib/leagues/navigation'
import type { Ranking } from '@/lib/leagues/types'

export type LeagueAction = 'rename' | 'resetCode' | 'leave' | 'delete'

type Props = {
  isOpen: boolean
  onClose: () => void
  ranking: Ranking
  onSelect: (action: LeagueAction) => void
}

export function LeagueMenuSheet({ isOpen, onClose, ranking, onSelect }: Props): ReactElement {
  const isOwner = isOwnLeague(ranking)
  const { menu, members, rename, leave } = strings.leagues

  function showMembers(): void {
    onClose()
    openMembers(ranking.league.id)
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={menu.title}>
      {isOwner ? (
        <ListGroup>
          <ListRow icon="pencil-outline" title={rename.title} onPress={() => onSelect('rename')} />
          <ListRow icon="person-remove-outline" title={menu.removeMember} onPress={showMembers} />
          <ListRow icon="refresh" title={menu.resetCode} onPress={() => onSelect('resetCode')} />
        </ListGroup>
      ) : (
        <ListGroup>
          <ListRow icon="people-outline" title={members.title} onPress={showMembers} />
        </ListGroup>
      )}
      <ListGroup>
        <ListRow
          icon="exit-outline"
          title={leave.confirmLabel}
          isDestructive
          onPress={() => onSelect('leave')}
        />
        {isOwner && (
          <ListRow
            icon="trash-outline"
            title={strings.leagues.delete.confirmLabel}
            isDestructive
            onPress={() => onSelect('delete')}
          />
        )}
      </ListGroup>
    </Sheet>
  )
}
