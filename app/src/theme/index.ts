export * from './colors'
export * from './dimensions'
export * from './ThemeProvider'
export * from './typography'
