export { SignedOutLayout as default } from '@/features/shell/StackLayouts';

export const unstable_settings = { anchor: 'sign-in' };
