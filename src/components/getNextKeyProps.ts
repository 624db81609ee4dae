import type { TextInputProps } from 'react-native';

type NextKeyProps = Pick<TextInputProps, 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'>;

/** Returns the props of an input whose return key focuses the field `nextName` and keeps the keyboard open. */
export function getNextKeyProps<Name extends string>(
  setFocus: (name: Name) => void,
  nextName: Name,
): NextKeyProps {
  return { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => setFocus(nextName) };
}
