import type { SectionId } from '@/api/types'

export const account = {
  onboarding: {
    step: (stepNumber: number, stepCount: number): string => `Step ${stepNumber} of ${stepCount}`,
    continue: 'Continue',
    nickname: {
      title: 'Welcome to First\u00a0Chai',
      message: 'The business brief that’s done before your chai is. No ads, no sign-up.',
    },
    sections: {
      title: 'What do you follow?',
      message: 'Pick at least one. You can change this later in Settings.',
    },
    sectionDescriptions: {
      ai_tech: 'Models, chips and regulation',
      product_business: 'Startups and deals, here and abroad',
      stock_market: 'Sensex, Nifty, US closes and why',
    } satisfies Record<SectionId, string>,
    reminder: {
      title: 'When’s your first\u00a0chai?',
      message: 'We’ll send you the day’s top story then.',
    },
    suggestedTimes: 'Suggested times',
    previewBody: 'The one headline you shouldn’t miss',
    permissionReason:
      'Allow notifications when your phone asks. We use them only for these reminders.',
  },
  nickname: {
    label: 'Nickname',
    placeholder: 'What should we call you?',
    hint: 'Friends see it in your quiz leagues.',
    invalidLength: (min: number, max: number): string =>
      `A nickname needs ${min} to ${max} characters`,
    invalidCharacters: 'Use only letters, digits, spaces and underscores',
    editTitle: 'Change nickname',
    save: 'Save nickname',
    refusedTitle: 'Choose another nickname',
    refused: (nickname: string): string =>
      `We can’t use “${nickname}”. Your quiz answers are safe on this phone, and we’ll send them as soon as you pick another.`,
  },
  recoveryCode: {
    title: 'Recovery code',
    offer: 'Keep your streak on a new phone',
    exists: 'You have one. Lost it? Get a new one.',
    explanation:
      'Enter the code when you set up First Chai on a new phone, or after a reinstall. Your nickname, streak, badges and leagues move across.',
    replaceWarning: 'Your current code stops working when you get a new one.',
    create: 'Get my code',
    replace: 'Get a new code',
    shownOnce: 'We show this code only once. Write it down, or save it in a password manager.',
    keepPrivate: 'Keep it private. Anyone who has it can take over your streak and leagues.',
    copy: 'Copy code',
    copied: 'Code copied',
    done: 'I’ve saved it',
  },
  recovery: {
    open: 'I have a recovery code',
    title: 'Welcome back',
    message:
      'Your nickname, streak, badges and leagues will move here from your old phone. You can get a code from Profile on that phone.',
    placeholder: 'XXXX-XXXX-XXXX-XXXX',
    hint: 'Capitals, spaces and dashes don’t matter.',
    invalidLength: (length: number): string => `A recovery code has ${length} letters and digits`,
    submit: 'Move to this phone',
    welcome: (nickname: string): string => `Welcome back, ${nickname}`,
  },
  revoked: {
    title: 'You’ve moved to another\u00a0phone',
    message:
      'Your recovery code was used, so your nickname, streak, badges and leagues now live there.',
    startAfresh: 'Start afresh',
    note: 'This clears saved stories, downloads and settings here. To move back, enter your recovery code next.',
  },
  deletion: {
    row: 'Delete my data',
    title: 'Delete your data?',
    message:
      'This erases your nickname, scores, streak and badges, and everything saved on this phone. Leagues you own pass to their earliest member. It can’t be undone.',
    confirm: 'Delete everything',
    done: 'Your data has been deleted',
  },
}
