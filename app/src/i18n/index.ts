import { account } from './en/account'
import { archive } from './en/archive'
import { common } from './en/common'
import { leagues } from './en/leagues'
import { notifications } from './en/notifications'
import { player } from './en/player'
import { profile } from './en/profile'
import { quiz } from './en/quiz'
import { reading } from './en/reading'
import { settings } from './en/settings'
import { voices } from './en/voices'

/** Every string that a reader sees or hears. */
export const strings = {
  account,
  archive,
  common,
  leagues,
  notifications,
  player,
  profile,
  quiz,
  reading,
  settings,
  voices,
}
