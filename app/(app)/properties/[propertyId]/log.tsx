export { LogQueryRoute as default } from '@/features/overview/log/LogRoutes';
