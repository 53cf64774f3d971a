// The browser preview: the phone app, with stand-ins for what a browser lacks.
import './preview/textInputState'

import { registerApp } from '@/registerApp'

import { loadPreviewFonts } from './preview/fonts'
import { createPreviewServices } from './preview/services'

void loadPreviewFonts()
window.previewServices = createPreviewServices()
registerApp(window.previewServices)
