import { act, fireEvent, screen } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { NativePdfView } from '@/lib/services/native/NativePdfView';

jest.mock('react-native-pdf', () => {
  const { View } = jest.requireActual('react-native');
  return { __esModule: true, default: (props) => <View testID="pdf" {...props} /> };
});

const PDF_FILE = { uri: 'file:///cache/Burden.pdf', name: 'Burden.pdf', mimeType: 'application/pdf' };

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));
const navigateBack = () => act(() => router.back());

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  renderRouter({
    _layout: () => <Stack screenOptions={{ headerShown: false }} />,
    index: () => null,
    report: () => <NativePdfView file={PDF_FILE} onError={jest.fn()} />,
  });
  act(() => router.push('/report'));
});

it('remains open while the PDF loads', () => {
  navigateBack();
  advanceTime(1000);

  expect(screen.getByTestId('pdf')).toBeOnTheScreen();
});

it('closes once the loaded PDF has rendered', () => {
  navigateBack();
  fireEvent(screen.getByTestId('pdf'), 'loadComplete');
  advanceTime(700);

  expect(screen.queryByTestId('pdf')).toBeNull();
});

it('closes after a timeout when the PDF never loads', () => {
  navigateBack();
  advanceTime(4000);

  expect(screen.queryByTestId('pdf')).toBeNull();
});

it('closes at once when the viewer is idle', () => {
  fireEvent(screen.getByTestId('pdf'), 'loadComplete');
  advanceTime(700);

  navigateBack();

  expect(screen.queryByTestId('pdf')).toBeNull();
});
