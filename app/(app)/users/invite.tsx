export { InviteUserScreen as default } from '@/features/users/InviteUserScreen';
