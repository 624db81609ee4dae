import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Text } from 'react-native';

import { createI18n } from '@/i18n/createI18n';
import { ServicesContext } from '@/services/ServicesContext';

import { KeyboardScrollView } from './KeyboardScrollView';
import { StackScreen } from './StackScreen';

test('the focused input keeps its distance from a pinned footer above the keyboard', () => {
  render(
    <ServicesContext value={{}}>
      <I18nextProvider i18n={createI18n('en')}>
        <StackScreen title="Contact" footer={<Text>Save</Text>}>
          <KeyboardScrollView testID="body" />
        </StackScreen>
      </I18nextProvider>
    </ServicesContext>,
  );

  fireEvent(screen.getByText('Save'), 'layout', { nativeEvent: { layout: { height: 76 } } });

  expect(screen.getByTestId('body')).toHaveProp('bottomOffset', 124);
});
