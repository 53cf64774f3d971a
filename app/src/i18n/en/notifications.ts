export const notifications = {
  morning: {
    name: 'Morning reminder',
    readyTitle: 'Today’s brief is ready',
    generalTitle: 'Time for your first chai',
    generalBody: 'Catch up on AI, business and the markets in a few minutes.',
  },
  teaser: {
    name: 'Evening quiz teaser',
    description: (time: string): string => `${time}, if you haven’t played`,
    title: 'Today’s quiz is waiting',
    body: 'Five questions on the day’s news, in about a minute.',
  },
  time: {
    zone: 'IST',
    period: 'Before or after noon',
    am: 'am',
    pm: 'pm',
    hour: 'Hour',
    hourOption: (hour: number): string => `${hour} o’clock`,
    minute: 'Minutes',
    minuteOption: (minute: string): string => `${Number(minute)} minutes past`,
    zoneNote: 'Indian Standard Time, wherever you are.',
    earlyNote: (time: string): string => `The brief may not be out until ${time}.`,
    save: (time: string): string => `Remind me at ${time}`,
  },
  permission: {
    message: 'Notifications are off, so we can’t remind you.',
    request: 'Turn on',
    openSettings: 'Open settings',
  },
}
