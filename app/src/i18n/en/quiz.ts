import { formatCount } from './formatCount'

export const quiz = {
  title: 'Daily quiz',
  datedTitle: (weekday: string): string => `${weekday}’s quiz`,
  start: {
    title: 'Five questions. One\u00a0minute.',
    message: (deadline: string): string =>
      `All from today’s brief. Your first try counts, until ${deadline}\u00a0IST.`,
    action: 'Start the quiz',
  },
  resume: {
    title: 'Pick up where you\u00a0left\u00a0off',
    message: (remainingCount: number, deadline: string): string =>
      `${formatCount(remainingCount, 'question')} to go, and the timer is paused. Finish before ${deadline}\u00a0IST.`,
    action: 'Resume the quiz',
  },
  closed: {
    title: 'Today’s quiz has\u00a0closed',
    message: (time: string): string =>
      `The next one arrives with the brief, by\u00a0${time}\u00a0IST.`,
  },
  upcoming: {
    title: 'Today’s quiz is on\u00a0its\u00a0way',
    due: (time: string): string => `It arrives with the brief, by\u00a0${time}\u00a0IST.`,
    late: 'It isn’t ready yet. A day without a quiz never breaks your streak.',
    checkAgain: 'Check again',
    practise: (weekday: string): string => `Practise ${weekday}’s quiz`,
  },
  unreachable: {
    title: 'Connect for today’s\u00a0quiz',
    message: (deadline: string): string =>
      `We can’t reach it right now. Play before ${deadline}\u00a0IST to keep your streak.`,
  },
  offline: (deadline: string): string =>
    `You’re offline. Play now, and reconnect before ${deadline}\u00a0IST to make it count.`,
  missing: {
    title: 'No quiz here',
    message: 'We didn’t publish one that day.',
    action: 'Go to today’s quiz',
  },
  practice: {
    label: 'Practice',
    title: 'This one’s for practice',
    replay: 'You’ve played today’s quiz, and that score stays.',
    past: (date: string): string => `The quiz from ${date} has closed.`,
    note: 'Practice doesn’t count towards your streak, badges or leagues.',
    start: 'Start practice',
    playAgain: 'Play again for practice',
  },
  question: {
    position: (number: number, count: number): string => `Question ${number} of ${count}`,
    secondsLeft: (seconds: number): string => `${formatCount(seconds, 'second')} left`,
    overtime: (duration: string): string => `${duration} so far. There is no time limit.`,
    voidNote: 'We withdrew this question after a correction. Everyone gets the point.',
    wrong: (answer: string): string => `Not quite. The answer is ${answer}.`,
    source: 'From the brief',
    next: 'Next question',
    finish: 'See your result',
  },
  optionNotes: { correct: 'Correct', wrong: 'Your answer', void: 'Point given' },
  outcomes: { correct: 'Correct', wrong: 'Wrong', void: 'Withdrawn' },
  duration: {
    seconds: (seconds: number): string => formatCount(seconds, 'second'),
    minutes: (minutes: number, seconds: number): string => `${minutes} min ${seconds} s`,
  },
  result: {
    score: (score: number, count: number): string => `You scored ${score} out of ${count}`,
    duration: (duration: string): string => `Done in ${duration}`,
    voidNote: (count: number): string =>
      `Includes ${formatCount(count, 'point')} for ${count === 1 ? 'a question' : 'questions'} we withdrew`,
    playAgain: 'Play again',
  },
  status: {
    sending: 'Counting your answers…',
    waiting: (deadline: string): string =>
      `Waiting to count. Your answers are saved, and need to reach us before ${deadline} IST.`,
    needsNickname: (deadline: string): string =>
      `Waiting to count. Choose another nickname before ${deadline} IST.`,
    overdue: (weekday: string, deadline: string): string =>
      `We couldn’t confirm ${weekday}’s answers before ${deadline} IST, so they may not count.`,
    late: (weekday: string, deadline: string): string =>
      `${weekday}’s answers reached us after ${deadline} IST, so they didn’t count.`,
    uncounted: (weekday: string, deadline: string): string =>
      `This try at ${weekday}’s quiz didn’t count. Only your first one before ${deadline} IST does.`,
    refused: (weekday: string, reason: string): string =>
      `We couldn’t count ${weekday}’s answers. ${reason}`,
    chooseNickname: 'Choose',
    dismiss: 'OK',
  },
  streak: {
    length: (days: number): string => `${days}-day streak`,
    none: 'Start a streak',
    unknown: 'Your streak',
    pending: (days: number): string =>
      days === 1
        ? 'It starts today, once your answers count.'
        : `Today makes it ${days}, once your answers count.`,
    unconfirmed: (days: number, date: string): string =>
      `It was ${formatCount(days, 'day')} on ${date}. Connect to update it.`,
    best: (days: number): string => `Best: ${days}`,
    days: {
      counted: 'played',
      queued: 'waiting to count',
      today: 'today, not played yet',
      missed: 'not played',
      upcoming: 'still to come',
    },
  },
  review: {
    open: 'Review answers',
    title: 'Your answers',
    number: (number: number): string => `Question ${number}`,
    readStory: 'Read the story',
  },
  share: {
    text: 'Share score',
    image: 'Share as an image',
    sendImage: 'Share image',
    failed: 'That couldn’t be shared',
    tagline: 'Five questions on the day’s news. Your\u00a0turn.',
    heading: (date: string): string => `First Chai quiz, ${date}`,
    score: (score: number, count: number, duration: string): string =>
      `${score}/${count} in ${duration}`,
    squares: { correct: '🟩', wrong: '🟥', void: '🟪' },
  },
}
