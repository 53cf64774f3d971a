export const settings = {
  title: 'Settings',
  sections: {
    title: 'Sections',
    lastVisible: 'Keep at least one section, or your brief would be empty',
  },
  notifications: 'Notifications',
  theme: { title: 'Theme', system: 'System', light: 'Light', dark: 'Dark' },
  listening: 'Listening',
  channels: {
    title: 'Podcast and messages',
    loadFailed: 'These links didn’t load',
    retry: 'Tap to try again',
    podcast: 'Podcast',
    applePodcasts: 'Apple Podcasts',
    spotify: 'Spotify',
    youtube: 'YouTube',
    feed: { title: 'Copy the feed link', subtitle: 'Paste it into any podcast app' },
    feedCopied: 'Feed link copied',
    messaging: 'The brief as a message',
    whatsapp: { title: 'WhatsApp', subtitle: 'Send START to join, STOP to leave' },
    telegram: { title: 'Telegram', subtitle: 'Join the channel' },
  },
  about: {
    summary: 'How the brief is made, and what we keep',
    title: 'About',
    tagline: 'The business brief that’s done before your chai is.',
    version: (version: string): string => `Version ${version}`,
    method: {
      title: 'How the brief is made',
      writing: {
        title: 'Written with AI',
        subtitle:
          'Each morning’s stories come from public reporting and the exchanges’ closing figures. Voices pieces come from the sources they cite.',
      },
      sources: {
        title: 'Every story links its source',
        subtitle:
          'Software checks names and figures against the source before we publish. AI can still get things wrong, so read the original when it matters.',
      },
      review: {
        title: 'A person reviews the markets',
        subtitle:
          'An editor reads the Stock Market section each morning after it’s published. Corrections are noted on the story.',
      },
      voice: {
        title: 'Read by an AI voice',
        subtitle: 'The audio adds no facts to the written brief.',
      },
    },
    advice: {
      title: 'Not investment advice',
      message:
        'First Chai is news. Nothing here is a recommendation to buy or sell. Talk to a SEBI-registered adviser before you invest.',
    },
    data: {
      title: 'What data we keep',
      server: {
        title: 'On our server',
        subtitle:
          'Your nickname, quiz answers and times, streak, badges and leagues. This phone’s random ID and your recovery code are kept only in scrambled form, as is your network address for a short while after a wrong code.',
      },
      leagues: {
        title: 'What your leagues see',
        subtitle: 'Your nickname, scores and quiz times.',
      },
      delivery: {
        title: 'For reminders and messages',
        subtitle:
          'This phone’s notification token, your reminder choices and a record of what we sent. If you join on WhatsApp, we keep your number until you send STOP, then a scrambled copy for 14 days.',
      },
      phone: {
        title: 'Only on this phone',
        subtitle: 'Your sections, theme, saved stories, downloads and where you left off.',
      },
      deletion: {
        title: 'Yours to delete',
        subtitle:
          'There are no ads, trackers or accounts. Use “Delete my data” in Settings whenever you like.',
      },
    },
    credits: {
      title: 'Word lists for the name filter',
      links: [
        {
          title: 'glin-profanity',
          subtitle: 'GLINCKER, MIT licence',
          url: 'https://github.com/GLINCKER/glin-profanity',
        },
        {
          title: 'List of Dirty, Naughty, Obscene, and Otherwise Bad Words',
          subtitle: 'Shutterstock and contributors, CC BY 4.0. Adapted for Indian names.',
          url: 'https://github.com/LDNOOBW',
        },
      ],
    },
  },
}
