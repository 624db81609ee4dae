export { SignedInLayout as default } from '@/features/shell/StackLayouts';

export const unstable_settings = { anchor: '(tabs)' };
