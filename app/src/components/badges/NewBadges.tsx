import { useIsFocused } from 'expo-router'
import { type ReactElement, useEffect } from 'react'
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated'

import { strings } from '@/i18n'
import { updateAttempt } from '@/lib/quiz/attemptsStore'
import type { Attempt, BadgeType } from '@/lib/quiz/types'
import { useServices } from '@/lib/runtime/useRuntime'
import { durationsMs } from '@/theme'

import { BadgeArtwork } from './BadgeArtwork'
import { BadgeCard } from './BadgeCard'

const SPRING = { duration: 700, dampingRatio: 0.5 }

const labels = strings.profile.badges

function AnimatedBadge({ type, isVisible }: { type: BadgeType; isVisible: boolean }): ReactElement {
  const style = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(isVisible ? 1 : 0, SPRING) }],
  }))
  return (
    <Animated.View style={style}>
      <BadgeArtwork type={type} size={56} />
    </Animated.View>
  )
}

/** The badges that `attempt` earned. They spring in once, on the first screen that shows them. */
export function NewBadges({ attempt }: { attempt: Attempt }): ReactElement[] {
  const { accessibility, haptics } = useServices()
  const { id, newBadges, hasUnseenBadges } = attempt
  const shouldReveal = useIsFocused() && hasUnseenBadges
  const names = newBadges.map((type) => labels.types[type].name).join(', ')

  useEffect(() => {
    if (!shouldReveal) return
    const timeout = setTimeout(() => {
      updateAttempt(id, { hasUnseenBadges: false })
      haptics.playSuccess()
      accessibility.announce(`${labels.new}: ${names}`)
    }, durationsMs.transition)
    return () => clearTimeout(timeout)
  }, [accessibility, haptics, id, names, shouldReveal])

  return newBadges.map((type) => (
    <BadgeCard
      key={type}
      artwork={<AnimatedBadge type={type} isVisible={!hasUnseenBadges} />}
      overline={labels.new}
      title={labels.types[type].achievement}
    />
  ))
}
