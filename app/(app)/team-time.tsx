export { TeamTimeScreen as default } from '@/features/time/team/TeamTimeScreen';
