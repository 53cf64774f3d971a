export const leagues = {}
