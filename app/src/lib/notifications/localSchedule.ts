/** The local path: a week of dated notifications, scheduled on the phone. */
import type { Runtime } from '@/lib/runtime/types'
import { addToDate, getIstTimestamp, type IsoDate } from '@/lib/time/ist'
import type { Services } from '@/services'

import { useNotificationStore } from './notificationStore'
import { TEASER_TIME } from './reminderTime'
import { readScheduleInputs, type ScheduleInputs } from './scheduleInputs'

const FUTURE_DAY_COUNT = 7

function listDates(today: IsoDate): IsoDate[] {
  return Array.from({ length: FUTURE_DAY_COUNT + 1 }, (_, offset) =>
    addToDate(today, offset, 'day'),
  )
}

async function scheduleReminders({ clock, push }: Services, inputs: ScheduleInputs): Promise<void> {
  const previousTimestamps = useNotificationStore.getState().reminderTimestamps
  const reminderTimestamps: Record<IsoDate, number> = {}
  for (const date of listDates(inputs.today)) {
    const isToday = date === inputs.today
    const data = {
      type: 'morning',
      editionId: date,
      storyId: isToday ? inputs.storyId : undefined,
    } as const
    const timestamp = getIstTimestamp(date, inputs.reminderTime)
    const previousTimestamp = previousTimestamps[date] ?? Infinity
    if (previousTimestamp <= clock.getNow()) {
      // The day's reminder has fired, or is waiting for one of Android's inexact alarms.
      reminderTimestamps[date] = previousTimestamp
    } else if (timestamp > clock.getNow()) {
      await push.scheduleMorning(timestamp, isToday ? inputs.headline : null, data)
      reminderTimestamps[date] = timestamp
    } else {
      await push.cancelNotification(data)
    }
  }
  useNotificationStore.setState({ reminderTimestamps })
}

async function scheduleTeasers({ clock, push }: Services, inputs: ScheduleInputs): Promise<void> {
  for (const date of listDates(inputs.today)) {
    const data = { type: 'teaser', editionId: date } as const
    const timestamp = getIstTimestamp(date, TEASER_TIME)
    const isPlayed = date === inputs.today && inputs.hasPlayedToday
    if (!inputs.eveningTeaser || isPlayed) await push.cancelNotification(data)
    else if (timestamp > clock.getNow()) await push.scheduleEvening(timestamp, data)
  }
}

export async function scheduleLocalNotifications(runtime: Runtime): Promise<void> {
  const inputs = readScheduleInputs(runtime)
  await scheduleReminders(runtime.services, inputs)
  await scheduleTeasers(runtime.services, inputs)
}

export async function cancelLocalNotifications({ services }: Runtime): Promise<void> {
  await services.push.cancelAllNotifications()
  useNotificationStore.setState({ reminderTimestamps: {} })
}
