export { PendingChangesScreen as default } from '@/features/settings/changes/PendingChangesScreen';
