import { strings } from '@/i18n'
import { cleanInviteCode, validateInviteCode } from '@/lib/leagues/inviteCode'
import { validateLeagueName } from '@/lib/leagues/rules'
import { fontFamilies } from '@/theme'

import type { LeagueField } from './LeagueFormSheet'

const { name, invite, join } = strings.leagues

export const NAME_FIELD: LeagueField = {
  validate: validateLeagueName,
  inputProps: {
    label: name.label,
    placeholder: name.placeholder,
    hint: name.hint,
    returnKeyType: 'done',
  },
}

export const CODE_FIELD: LeagueField = {
  validate: validateInviteCode,
  cleanPastedText: cleanInviteCode,
  inputProps: {
    label: invite.label,
    hint: join.hint,
    autoCapitalize: 'characters',
    autoComplete: 'off',
    autoCorrect: false,
    returnKeyType: 'go',
    style: { fontFamily: fontFamilies.extrabold, fontSize: 22, letterSpacing: 4 },
  },
}
