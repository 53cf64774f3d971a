import { refreshInBackground } from '@/lib/notifications/backgroundRefresh'
import { registerApp } from '@/registerApp'
import { createNativeServices } from '@/services/native'
import { registerBackgroundTask } from '@/services/native/backgroundTask'

const runtime = registerApp(createNativeServices())
registerBackgroundTask(() => refreshInBackground(runtime))
