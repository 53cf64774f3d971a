import type { ReactElement } from 'react'

import { strings } from '@/i18n'
import { useProfileQuery } from '@/lib/account/queries'
import { findNextBadge, getCompletedFraction } from '@/lib/profile/badges'

import { BadgeArtwork } from './BadgeArtwork'
import { BadgeCard } from './BadgeCard'

export function NextBadgeCard(): ReactElement | null {
  const profile = useProfileQuery().data
  const badge = profile && findNextBadge(profile)
  if (!badge) return null
  const labels = strings.profile.badges
  return (
    <BadgeCard
      artwork={
        <BadgeArtwork type={badge.type} size={56} lockedFraction={getCompletedFraction(badge)} />
      }
      overline={`${labels.next} · ${labels.progress(badge.progress, badge.target)}`}
      title={labels.types[badge.type].name}
      detail={labels.types[badge.type].requirement}
    />
  )
}
