import { formatCount } from './formatCount'

const ORDINAL_SUFFIXES = ['th', 'st', 'nd', 'rd']

function formatOrdinal(rank: number): string {
  const isTeen = Math.floor(rank / 10) % 10 === 1
  return `${rank}${isTeen ? 'th' : (ORDINAL_SUFFIXES[rank % 10] ?? 'th')}`
}

function formatPlayedCount(playedCount: number, memberCount: number): string {
  if (playedCount === 0) return 'No one has played yet'
  return `${playedCount} of ${memberCount} ${playedCount === 1 ? 'has' : 'have'} played`
}

export const leagues = {
  ordinal: formatOrdinal,
  playedCount: formatPlayedCount,
  pastPlayedCount: (playedCount: number, memberCount: number): string =>
    `${playedCount} of ${memberCount} had played`,
  list: {
    title: 'Leagues',
    emptyTitle: 'Who knows the news best?',
    emptyMessage:
      'Take on your friends, class or office in the daily quiz. Last place buys the chai.',
    playPrompt: 'Play today’s quiz to get your rank.',
    removed: (name: string): string =>
      `You’re no longer in “${name}”. It was deleted, or its owner removed you.`,
    dismiss: 'OK',
  },
  summary: {
    memberCount: (count: number): string => formatCount(count, 'member'),
    rank: (rank: number, memberCount: number): string => `${formatOrdinal(rank)} of ${memberCount}`,
    spokenRank: (rank: number): string => `You’re ${formatOrdinal(rank)} today`,
    leader: (nickname: string, score: string): string => `${nickname} leads with ${score}`,
    ownLead: (score: string): string => `You lead with ${score}`,
    noLeader: 'First place is up for grabs',
    notLoaded: 'Today’s standings haven’t loaded yet',
    promptTitle: 'Better with rivals',
    promptMessage: 'Start a league, or join one, to compare scores every day.',
  },
  name: {
    label: 'League name',
    placeholder: 'Product team',
    hint: 'Everyone who joins will see it.',
    invalidLength: (min: number, max: number): string =>
      `A league name needs ${min} to ${max} characters`,
  },
  create: {
    shortTitle: 'Create',
    title: 'Create a league',
    message: (maxMemberCount: number): string =>
      `You’ll get a code to share with your friends, class or office. Up to ${maxMemberCount} can play.`,
    submit: 'Create league',
  },
  join: {
    shortTitle: 'Join',
    title: 'Join a league',
    message: 'Its members will see your nickname, quiz scores and times.',
    hint: 'Type the code, or paste the whole invite.',
    submit: 'Join league',
    invalidLength: (length: number): string => `An invite code has ${length} letters and digits`,
    invalidCharacters: 'Codes never have O, I, 0 or 1. Take another look.',
    invitedTitle: 'You’re invited',
  },
  invite: {
    label: 'Invite code',
    spokenCode: (code: string): string => `Invite code ${Array.from(code).join(' ')}`,
    copy: 'Copy code',
    copied: 'Code copied',
    share: 'Invite',
    fullNotice: 'This league is full. The code works again when someone leaves.',
    soloPrompt: 'It’s just you so far. Share this code to bring in your first rival.',
    message: (name: string, code: string, url: string): string =>
      `Join “${name}”, my daily news quiz league on First Chai.\n\nCode: ${code}\n${url}`,
  },
  ranking: {
    capacity: (memberCount: number, max: number): string => `${memberCount} of ${max} members`,
    period: 'Ranking period',
    today: 'Today',
    thisWeek: 'This week',
    weekOf: (date: string): string => `Week of ${date}`,
    live: 'Live',
    yetToPlay: (count: number): string => `${count} yet to play`,
    hadNotPlayed: (count: number): string => `${count} hadn’t played`,
    rules: {
      day: 'Ties go to the faster time.',
      week: 'Scores add up from Monday to Sunday, IST.',
    },
    unavailableTitle: 'You’re no longer in this league',
    unavailableMessage:
      'It was deleted, or its owner removed you. Your streak and badges are safe.',
    goToLeagues: 'Go to Leagues',
  },
  row: {
    you: 'You',
    noValue: '–',
    play: 'Play',
    spokenPlay: 'Play today’s quiz',
    spokenSelf: (nickname: string): string => `${nickname} (you)`,
    notPlayed: 'not played',
    score: (score: number, max: number): string => `${score}/${max}`,
    spokenScore: (score: number, max: number, seconds: number): string =>
      `${score} out of ${max} in ${formatCount(seconds, 'second')}`,
    seconds: (count: number): string => `${count} s`,
    minutes: (count: number): string => `${count} min`,
    points: (count: number): string => formatCount(count, 'pt'),
    spokenPoints: (count: number): string => formatCount(count, 'point'),
  },
  members: {
    title: 'Members',
    search: 'Find a member',
    searchPlaceholder: 'Nickname',
    owner: 'Owner',
    weeklyTotal: (week: string, total: number): string => `${week}: ${formatCount(total, 'point')}`,
    remove: (nickname: string): string => `Remove ${nickname}`,
    noMatchTitle: 'No one by that name',
    noMatchMessage: 'They may have changed their nickname.',
    clearSearch: 'Show everyone',
  },
  menu: {
    title: 'League options',
    removeMember: 'Remove a member',
    resetCode: 'Reset invite code',
  },
  rename: { title: 'Rename league', submit: 'Save name' },
  resetCode: {
    title: 'Reset the invite code?',
    message: (code: string): string =>
      `${code} and its invite links will stop working. Everyone who has joined stays in.`,
    confirmLabel: 'Reset code',
    successMessage: 'Your new code is ready',
  },
  removeMember: {
    title: 'Remove this member?',
    message: (nickname: string): string =>
      `${nickname} will drop off the standings. They can join again unless you reset the invite code.`,
    confirmLabel: 'Remove member',
    successMessage: 'Member removed',
  },
  leave: {
    title: 'Leave this league?',
    asMember: 'You’ll drop off its standings, and keep your streak. You can rejoin with the code.',
    asOwner: (nickname: string): string =>
      `${nickname} has been here the longest, and will become the owner. You keep your streak.`,
    asOnlyMember: 'You’re its only member, so the league will be deleted. You keep your streak.',
    confirmLabel: 'Leave league',
    successMessage: 'You left the league',
  },
  delete: {
    title: 'Delete this league?',
    message: (name: string): string =>
      `“${name}” and its standings will be gone for everyone. This can’t be undone.`,
    confirmLabel: 'Delete league',
    successMessage: 'League deleted',
  },
}
