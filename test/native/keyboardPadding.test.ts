import { act, screen } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import { pressButtons, renderSignedIn } from './support/app';

// An edge-to-edge window, as on Android 15 and later. Values are in dp.
const WINDOW_HEIGHT = 900;
const STATUS_BAR_HEIGHT = 40;
const NAVIGATION_BAR_HEIGHT = 24;
const KEYBOARD_HEIGHT = 300;
const SAFE_AREA_HEIGHT =
  WINDOW_HEIGHT - STATUS_BAR_HEIGHT - NAVIGATION_BAR_HEIGHT;

/** Returns the View of each KeyboardAvoidingView, outermost first. */
const getAvoidingViews = () =>
  screen
    .UNSAFE_getAllByType(KeyboardAvoidingView)
    .map(element => element.findByType(View));

const emitLayout = (view, layout) =>
  act(() => view.props.onLayout({ persist() {}, nativeEvent: { layout } }));

const emitKeyboardEvent = (name, endCoordinates) =>
  act(async () => DeviceEventEmitter.emit(name, { endCoordinates }));

const showKeyboard = () =>
  emitKeyboardEvent('keyboardDidShow', {
    screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT,
    height: KEYBOARD_HEIGHT - NAVIGATION_BAR_HEIGHT,
  });

/** On hide, ReactRootView.java reports the safe area's height as `screenY`, not the window's. */
const hideKeyboard = () =>
  emitKeyboardEvent('keyboardDidHide', {
    screenY: SAFE_AREA_HEIGHT,
    height: 0,
  });

const getBottomPadding = view =>
  StyleSheet.flatten(view.props.style).paddingBottom ?? 0;

let rootView;
let sheetView;

beforeEach(async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await renderSignedIn('moderator');
  await pressButtons(['Moderation', 'Reject']);
  [rootView, sheetView] = getAvoidingViews();
  await emitLayout(rootView, {
    y: STATUS_BAR_HEIGHT,
    height: SAFE_AREA_HEIGHT,
  });
  await emitLayout(sheetView, { y: 0, height: WINDOW_HEIGHT });
  await showKeyboard();
});

afterEach(hideKeyboard);

test('a sheet moves above the keyboard', () => {
  expect(getBottomPadding(sheetView)).toBe(KEYBOARD_HEIGHT);
});

test('a sheet returns to the bottom edge when the keyboard closes', async () => {
  await hideKeyboard();

  expect(getBottomPadding(sheetView)).toBe(0);
});

test('the screen returns to its full height when the keyboard closes', async () => {
  await hideKeyboard();

  expect(getBottomPadding(rootView)).toBe(0);
});
