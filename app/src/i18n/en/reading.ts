import type { Schemas } from '@/api/types'

import { formatCount } from './formatCount'

function formatStoryCount(count: number): string {
  return formatCount(count, 'story', 'stories')
}

export const reading = {
  storyCount: formatStoryCount,
  today: {
    title: 'Today’s brief',
    due: (time: string): string => `Today’s brief arrives by ${time}`,
    late: 'Today’s brief is running late',
    newEdition: 'A new brief is ready',
    readNow: 'Read now',
    hiddenStory: (section: string): string => `From ${section}, which you’ve hidden`,
    empty: {
      title: 'The first brief is on its way',
      message: (time: string): string => `One arrives each morning by ${time} IST.`,
      action: 'Check again',
    },
  },
  edition: {
    yesterdayTitle: 'Yesterday’s brief',
    weekdayTitle: (weekday: string): string => `${weekday}’s brief`,
    archive: 'Archive',
    showCards: 'Switch to swipe cards',
    showList: 'Switch to list',
    sections: 'Sections',
    allSections: 'All',
    nextSection: (section: string): string => `Next: ${section}`,
    length: (storyCount: number, minutes: number): string =>
      `${formatStoryCount(storyCount)}, ${minutes} min read`,
    marketsOnly: 'Market closes and movers',
    disclaimer:
      'Written with AI from public reporting and market data. Every story links to its source. Not investment advice.',
    notFound: { title: 'No brief for that day', message: 'The link may be old or mistyped.' },
  },
  caughtUp: {
    title: 'You’re caught up',
    quizPrompt: 'Five questions on what you just read. It takes about a minute.',
    takeQuiz: 'Take the quiz',
    practicePrompt: 'This quiz is for practice, so it won’t count towards your streak.',
    score: (score: number): string => `You scored ${score} out of 5 today. See you tomorrow.`,
    seeResult: 'See your result',
    noQuiz: 'That’s everything. This brief has no quiz.',
    browseArchive: 'Browse past briefs',
  },
  swipe: {
    position: (number: number, count: number): string => `${number} of ${count}`,
    markets: 'Markets',
    end: 'All done',
    previous: 'Previous card',
    next: 'Next card',
  },
  story: {
    topStory: 'Top story',
    corrected: 'Corrected',
    correction: (time: string): string => `Correction, ${time}`,
    takeaway: 'Takeaway',
    readOn: (source: string): string => `Read on ${source}`,
    readOriginal: 'Read the original',
    otherSources: 'Also reported by',
    disclaimer: 'Written with AI from the linked source. Not investment advice.',
    next: 'Next in this brief',
    share: 'Share story',
    shareFailed: 'Couldn’t share this story',
    notFound: { title: 'Story not found', message: 'The link may be old or mistyped.' },
  },
  markets: {
    names: { IN: 'India', US: 'US' } satisfies Record<Schemas['Market'], string>,
    indexNames: {
      SENSEX: 'Sensex',
      NIFTY50: 'Nifty 50',
      SPX: 'S&P 500',
      NDX: 'Nasdaq 100',
      DJI: 'Dow',
    } satisfies Record<Schemas['MarketIndex'], string>,
    marketAtClose: (market: string, date: string): string => `${market} at close, ${date}`,
    asOf: (date: string): string => `As of ${date}`,
    unavailable: 'Unavailable',
    awaitingReview: 'Awaiting review',
    reviewed: (time: string): string => `Reviewed ${time}`,
    change: {
      up: (percent: string): string => `Up ${percent}`,
      down: (percent: string): string => `Down ${percent}`,
      flat: (): string => 'Unchanged',
    },
    movers: 'Movers',
    moversMarket: 'Market',
    moversUnavailable: (market: string): string =>
      `${market} movers are unavailable for this brief.`,
  },
  saved: {
    title: 'Saved stories',
    save: 'Save story',
    remove: 'Remove from saved',
    added: 'Saved. Find it in Profile.',
    removed: 'Removed from saved stories',
    full: (limit: number): string => `You’ve saved ${limit} stories. Remove one to save another.`,
    notChecked: 'Couldn’t check for corrections',
    empty: {
      title: 'Nothing saved yet',
      message: 'Tap the bookmark on any story to keep it here, even offline.',
    },
  },
}
