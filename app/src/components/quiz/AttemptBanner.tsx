import { useMutation } from '@tanstack/react-query'
import { type ComponentProps, type ReactElement, useState } from 'react'

import { NicknameSheet } from '@/components/account/NicknameSheet'
import { Banner } from '@/components/ui/Banner'
import { strings } from '@/i18n'
import { flushAttemptQueue } from '@/lib/quiz/queue'
import { getStatusMessage, isAwaitingNickname } from '@/lib/quiz/statusMessage'
import type { Attempt } from '@/lib/quiz/types'
import { useIsQuizOpen } from '@/lib/quiz/useIsQuizOpen'
import { useRuntime } from '@/lib/runtime/useRuntime'

type Props = {
  attempt: Attempt
  /** Offered once the attempt has left the queue. */
  onDismiss?: () => void
}

/** Says why a daily attempt has not counted, and offers what may still help. */
export function AttemptBanner({ attempt, onDismiss }: Props): ReactElement | null {
  const runtime = useRuntime()
  const [isNicknameSheetOpen, setIsNicknameSheetOpen] = useState(false)
  const flush = useMutation({ mutationFn: () => flushAttemptQueue(runtime) })
  const message = getStatusMessage(attempt, { isOpen: useIsQuizOpen(attempt.date) })
  const isQueued = attempt.status === 'queued'

  function getAction(): ComponentProps<typeof Banner>['action'] {
    const { dismiss, chooseNickname } = strings.quiz.status
    const { retry, retrying } = strings.common.staleContent
    if (!isQueued) return onDismiss && { label: dismiss, onPress: onDismiss }
    if (isAwaitingNickname(attempt)) {
      return { label: chooseNickname, onPress: () => setIsNicknameSheetOpen(true) }
    }
    return { label: flush.isPending ? retrying : retry, onPress: flush.mutate }
  }

  if (message === null) return null
  return (
    <>
      <Banner
        tone="warning"
        icon={isQueued ? 'hourglass-outline' : 'alert-circle-outline'}
        message={message}
        action={getAction()}
      />
      <NicknameSheet isOpen={isNicknameSheetOpen} onClose={() => setIsNicknameSheetOpen(false)} />
    </>
  )
}
