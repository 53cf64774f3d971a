// A catch-all route, because +not-found renders outside the root layout and its theme.
export { NotFoundScreen as default } from '@/components/shell/NotFoundScreen'
