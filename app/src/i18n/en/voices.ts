import type { Schemas } from '@/api/types'

export const voices = {
  title: 'Voices',
  subtitle: 'Weekly long reads',
  weekRange: (firstDay: string, lastDay: string): string => `${firstDay} to ${lastDay}`,
  previousWeek: 'Previous week',
  nextWeek: 'Next week',
  categories: {
    tech_ai: 'Tech & AI',
    business: 'Business',
    product: 'Product',
    finance: 'Finance',
    weekend_essay: 'Weekend essay',
  } satisfies Record<Schemas['VoicesCategory'], string>,
  readingTime: (minutes: number): string => `${minutes}\u00a0min\u00a0read`,
  currentWeekPending: 'This week’s long reads aren’t out yet. Here are the latest.',
  missingLongRead: {
    pending: { title: 'Nothing yet', message: 'We’re still looking for one worth your time.' },
    skipped: { title: 'None that week', message: 'We’d rather leave a gap than fill it.' },
    unknown: { title: 'Nothing here', message: 'There was none when we last checked.' },
  },
  essays: 'Weekend essays',
  missingEssays: {
    bothPending: {
      title: 'Coming this weekend',
      message: 'Essays on principles for work and life, due on Saturday and Sunday.',
    },
    onePending: { title: 'One more to come', message: 'Another essay is due by Sunday.' },
    skipped: { title: 'No essays that weekend', message: 'We’d rather leave a gap than fill it.' },
  },
  emptyWeek: {
    pending: {
      title: 'Long reads are on their way',
      message: 'Each week we retell the best podcasts, newsletters and talks.',
    },
    skipped: { title: 'Nothing from that week', message: 'Try the week before or after.' },
    action: 'Check again',
  },
  reader: {
    writtenWithAi: 'Written with AI from the source',
    openOriginal: 'Open the original',
    disclaimer: (person: string): string =>
      `Written with AI from the linked source. The ideas belong to ${person}; the retelling is ours. Not investment advice.`,
    next: 'Read next',
    notFound: {
      title: 'This piece isn’t available',
      message: 'We may have withdrawn it, or the link is mistyped.',
      action: 'Go to Voices',
    },
  },
}
