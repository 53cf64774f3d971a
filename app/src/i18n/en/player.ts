import { formatCount } from './formatCount'

export const player = {
  title: 'Now playing',
  play: 'Play',
  pause: 'Pause',
  replay: 'Play again',
  skipBack: (seconds: number): string => `Back ${seconds} seconds`,
  skipForward: (seconds: number): string => `Forward ${seconds} seconds`,
  position: 'Playback position',
  positionValue: (elapsed: string, total: string): string => `${elapsed} of ${total}`,
  spokenDuration: (minutes: number, seconds: number): string =>
    `${formatCount(minutes, 'minute')} ${formatCount(seconds, 'second')}`,
  timeLeft: (time: string): string => `${time} left`,
  credit: (date: string): string => `${date}. Read by an AI voice.`,
  greeting: 'Good morning. Here’s your brief.',
  markets: 'How the markets closed, and what moved',
  finished: 'That’s the whole brief.',
  openStoryHint: 'Opens the story',
  buffering: 'Buffering…',
  problems: {
    offline: {
      summary: 'You’re offline',
      message: 'You’re offline, and this episode isn’t downloaded. Connect to listen.',
    },
    failed: {
      summary: 'Couldn’t play',
      message: 'Couldn’t play this episode.',
    },
  },
  empty: { title: 'Nothing playing', message: 'Tap Listen on any brief to hear it read aloud.' },
  mini: { openHint: 'Opens the player', dismiss: 'Close player' },
  speed: {
    title: 'Playback speed',
    value: (rate: number): string => `${rate}×`,
    button: (rate: number): string => `Playback speed, ${rate}×`,
  },
  chapters: {
    title: 'Chapters',
    summary: (storyCount: number, minutes: number): string =>
      storyCount === 0
        ? `${minutes} min`
        : `${formatCount(storyCount, 'story', 'stories')}, ${minutes} min`,
    hiddenNote: 'Sections you’ve hidden in Settings are skipped.',
  },
  listen: {
    button: 'Listen',
    start: (minutes: number): string => `Listen in ${minutes} min`,
    resume: (minutes: number): string => `Resume, ${minutes} min left`,
    playing: (minutes: number): string => `Playing, ${minutes} min left`,
    again: 'Listen again',
    offline: 'Not downloaded. Connect to listen.',
    pending: 'Audio is on its way',
    fromHere: 'Listen from here',
    startsAt: (time: string): string => `Starts at ${time}`,
    skipped: 'Skipped when you listen',
    hiddenSection: (section: string): string => `You’ve hidden ${section} in Settings`,
  },
  downloads: {
    title: 'Downloads',
    toggle: 'Download episode',
    cancel: 'Cancel download',
    failedToast: 'Download failed. Check your connection and free space.',
    none: 'None',
    size: (megabytes: string): string => `${megabytes} MB`,
    total: (count: number, size: string): string => `${formatCount(count, 'episode')}, ${size}`,
    details: (size: string, daysLeft: number): string =>
      `${size}, ${formatCount(daysLeft, 'day')} left`,
    progress: (percent: number): string => `Downloading, ${percent}%`,
    failed: 'Download failed. Tap to try again.',
    policy: (dayCount: number): string =>
      `On Wi-Fi, the latest episode downloads by itself. Downloads are deleted after ${dayCount} days.`,
    playHint: 'Plays the episode',
    deleteOne: (date: string): string => `Delete ${date}`,
    cancelOne: (date: string): string => `Cancel ${date}`,
    confirmDelete: {
      title: 'Delete this download?',
      message: 'You’ll need a connection to hear this episode.',
      confirmLabel: 'Delete download',
    },
    deleteAll: 'Delete all downloads',
    confirmDeleteAll: {
      title: 'Delete all downloads?',
      message: 'You’ll need a connection to hear these episodes.',
      confirmLabel: 'Delete all',
    },
    emptyTitle: 'No downloads',
  },
}
