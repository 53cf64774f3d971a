import type { SectionId } from '@/api/types'

export const common = {
  appName: 'First Chai',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  loading: 'Loading',
  retry: 'Try again',
  goToToday: 'Go to Today',
  tabs: { today: 'Today', voices: 'Voices', quiz: 'Quiz', leagues: 'Leagues', profile: 'Profile' },
  sectionTitles: {
    ai_tech: 'AI & Tech',
    product_business: 'Product & Business',
    stock_market: 'Stock Market',
  } satisfies Record<SectionId, string>,
  errors: {
    unreachableTitle: 'No connection',
    unreachable: 'We can’t reach First Chai. Check your connection and try again.',
    unexpectedTitle: 'That didn’t load',
    unexpected: 'Something went wrong. Please try again.',
    linkFailed: 'That link can’t be opened',
  },
  staleContent: {
    offline: (time: string): string => `You’re offline. Last updated ${time}.`,
    refreshFailed: (time: string): string => `Couldn’t refresh. Last updated ${time}.`,
    retry: 'Retry',
    retrying: 'Retrying…',
  },
  notFound: {
    title: 'Nothing at this link',
    message: 'It may be old or mistyped.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your streak, settings and saved stories are safe.',
  },
}
