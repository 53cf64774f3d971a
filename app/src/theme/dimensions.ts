export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 } as const

export const radii = { inner: 12, card: 18, floating: 22, pill: 999 } as const

export const sizes = { touchTarget: 44, button: 52 } as const

export const durationsMs = { press: 150, transition: 300 } as const

/** A boxShadow value, only for what floats. */
export const floatingShadow = '0 8px 24px rgba(19, 18, 26, 0.14)'
