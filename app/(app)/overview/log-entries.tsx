export { LogEntriesRoute as default } from '@/features/overview/log/LogRoutes';
