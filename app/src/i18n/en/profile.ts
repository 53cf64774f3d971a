import type { Schemas } from '@/api/types'

type BadgeStrings = { name: string; requirement: string; achievement: string }

export const profile = {
  editNickname: 'Change nickname',
  settings: 'Settings',
  stats: {
    currentStreak: 'Current streak',
    bestStreak: 'Best streak',
    quizzesPlayed: 'Quizzes played',
    unknown: '–',
  },
  unavailable: 'We can’t load your streak and badges right now.',
  reinstallWarning:
    'Your streak lives on this phone. If you reinstall the app without a recovery code, you lose it.',
  badges: {
    title: 'Badges',
    progress: (count: number, total: number): string => `${count} of ${total}`,
    empty: 'No badges yet. One quiz earns\u00a0your\u00a0first.',
    emptyAction: 'Go to the quiz',
    new: 'New badge',
    next: 'Next badge',
    today: 'Today',
    locked: (progress: string): string => `Locked, ${progress}`,
    earned: (date: string): string => `Earned on ${date}`,
    types: {
      first_quiz: {
        name: 'First quiz',
        requirement: 'Finish a daily quiz on its own day.',
        achievement: 'Your first quiz',
      },
      perfect_5: {
        name: 'Perfect five',
        requirement: 'Get all five right on your first try.',
        achievement: 'Five out of five',
      },
      streak_7: {
        name: '7-day streak',
        requirement: 'Play the daily quiz seven days running.',
        achievement: 'Seven days running',
      },
      streak_30: {
        name: '30-day streak',
        requirement: 'Play the daily quiz thirty days running.',
        achievement: 'Thirty days running',
      },
      perfect_week: {
        name: 'Perfect week',
        requirement: 'Score five out of five, seven days running.',
        achievement: 'A week without a miss',
      },
    } satisfies Record<Schemas['BadgeType'], BadgeStrings>,
  },
}
