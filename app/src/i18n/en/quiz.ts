export const quiz = {}
