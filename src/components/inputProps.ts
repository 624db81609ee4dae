import type { TextInputProps } from 'react-native';

import { MAX_PHONE_LENGTH } from '@/domain/entities/contact';

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;

export const PHONE_INPUT_PROPS = { inputMode: 'tel', maxLength: MAX_PHONE_LENGTH } satisfies TextInputProps;

/** For the name of a person, street or city, which autocorrection would replace with a dictionary word. */
export const NAME_INPUT_PROPS = { autoCapitalize: 'words', autoCorrect: false } satisfies TextInputProps;
