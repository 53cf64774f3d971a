export { QuizTabScreen as default } from '@/components/quiz/QuizTabScreen'
