export const archive = {
  title: 'Archive',
  calendar: {
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    weekdayInitials: ['M', 'T', 'W', 'T', 'F', 'S', 'S'],
    today: 'today',
    noEdition: 'no brief',
  },
  today: 'Today',
  score: (score: number): string => `Quiz: ${score}/5`,
  spokenScore: (score: number): string => `Quiz score ${score} out of 5`,
  storedOnly: {
    offline: 'You’re offline, so these are the briefs kept on your phone.',
    failed: 'Couldn’t load the whole month. These briefs are kept on your phone.',
  },
  emptyMonth: {
    title: (month: string): string => `No briefs in ${month}`,
    message: 'Every brief we publish is kept here.',
    action: 'See the latest briefs',
  },
  search: {
    label: 'Search past stories',
    shortLabel: 'Search',
    clear: 'Clear search',
    close: 'Close search',
    browse: 'Browse by date',
    searching: 'Searching…',
    idle: {
      title: 'Look up any story',
      message: 'Search every brief by company, person or topic.',
      topics: ['AI', 'Startups', 'IPO', 'Banks', 'Rupee', 'Chips'],
      topicLabel: (topic: string): string => `Search for ${topic}`,
    },
    resultCount: (count: number): string =>
      count === 1 ? '1 story' : `${count} stories, newest first`,
    partialResultCount: (count: number): string => `More than ${count} stories, newest first`,
    noResults: {
      title: 'No stories found',
      message: (query: string): string =>
        `Nothing matches “${query}”. Check the spelling, or try other words.`,
    },
    nextPageFailed: 'Couldn’t load more stories.',
    offline: {
      title: 'Search needs a connection',
      message: 'Your latest briefs are still here to read.',
    },
  },
}
