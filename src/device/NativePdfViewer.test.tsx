import { fireEvent, render, screen } from '@testing-library/react-native';

import { NativePdfViewer } from './NativePdfViewer';

jest.mock('react-native-pdf', () => 'Pdf');

test('the viewer shows the file, fitted to the width', () => {
  render(<NativePdfViewer uri="file:///cache/print.pdf" onError={jest.fn()} />);

  expect(screen.root.props).toMatchObject({ source: { uri: 'file:///cache/print.pdf' }, fitPolicy: 0 });
});

test('a failure of the native view is reported', () => {
  const onError = jest.fn();
  render(<NativePdfViewer uri="file:///cache/print.pdf" onError={onError} />);

  fireEvent(screen.root, 'error', new Error('Load failed'));

  expect(onError).toHaveBeenCalledTimes(1);
});
