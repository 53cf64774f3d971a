// The browser preview: the phone app, with stand-ins for what a browser lacks.
import './preview/textInputState'

import { registerApp } from '@/registerApp'

import { createPreviewServices } from './preview/services'

window.previewServices = createPreviewServices()
registerApp(window.previewServices)
