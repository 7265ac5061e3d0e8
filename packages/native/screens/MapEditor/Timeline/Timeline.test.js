import { act, fireEvent, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { linkSong } from '../../../../../test/support/songs';
import { launch, press, tap, wait } from '../../../testing/launch';
import { onUiThread } from '../../../testing/uiThread';

jest.mock('react-native-reanimated', () =>
  require('../../../testing/uiThread').reanimated(),
);
jest.mock('react-native-worklets', () =>
  require('../../../testing/uiThread').worklets(),
);

// An eight is 22 points wide and lasts 4 s, and the song starts 16 points in.
const WIDTH = 332;

const detectorIn = (name) =>
  screen.getByRole('slider', { name }).findByType(GestureDetector);
const gesturesOf = (detector) => detector.props.gesture.toGestureArray();
const timeline = () =>
  screen.root
    .findAllByType(GestureDetector)
    .find((detector) => gesturesOf(detector).length === 3);

const send = async (detector, kind, callback, ...values) => {
  const { handlers } = gesturesOf(detector).find(({ handlerName }) =>
    handlerName.startsWith(kind),
  );
  await act(async () => onUiThread(handlers[callback])(...values));
  await wait(50);
};

const layOut = (detector) =>
  fireEvent(
    detector.find(({ props }) => props.onLayout),
    'layout',
    {
      nativeEvent: { layout: { width: WIDTH } },
    },
  );

const bands = () =>
  screen
    .queryAllByRole('button', { name: /, eights / })
    .map(({ props }) => props.accessibilityLabel.replace(', eights', ''));

beforeEach(async () => {
  const sections = [
    ['intro', 0, 4],
    ['coro', 4, 10],
    ['mambo', 20, 30],
  ];
  await launch({ songs: [linkSong({ durationMs: 160_000, sections })] });
  await press('Library', 'tab');
  await press(/Son del Puerto/);
  await press('Edit map');
  layOut(timeline());
  await wait(50);
});

test('an edge snaps from eight to eight, and is undone in one step', async () => {
  const edge = detectorIn('End of intro');
  await send(edge, 'Pan', 'onBegin', { absoluteX: 100 });
  await send(edge, 'Pan', 'onStart', { absoluteX: 104 });
  await send(edge, 'Pan', 'onUpdate', { absoluteX: 120 });
  expect(bands()).toEqual(['intro 0 to 5', 'coro 5 to 10']);
  await send(edge, 'Pan', 'onUpdate', { absoluteX: 170 });
  await send(edge, 'Pan', 'onEnd', {}, true);
  expect(bands()).toEqual(['intro 0 to 7', 'coro 7 to 10']);

  await press('Undo');
  expect(bands()).toEqual(['intro 0 to 4', 'coro 4 to 10']);
});

test('an edge held at the side scrolls on to the end of the song', async () => {
  await press('Next section');
  const edge = detectorIn('End of coro');
  await send(edge, 'Pan', 'onBegin', { absoluteX: 236 });
  await send(edge, 'Pan', 'onStart', { absoluteX: WIDTH });
  await wait(2000);
  await send(edge, 'Pan', 'onEnd', {}, true);
  expect(bands()).toEqual(['coro 4 to 40', 'mambo 20 to 30']);
});

test('a second finger calls off the drag of an edge, for good', async () => {
  const edge = detectorIn('End of intro');
  const touchDown = (...allTouches) =>
    send(timeline(), 'Pinch', 'onTouchesDown', { allTouches });
  await send(edge, 'Pan', 'onBegin', { absoluteX: 100 });
  await send(edge, 'Pan', 'onStart', { absoluteX: 120 });
  expect(bands()).toEqual(['intro 0 to 5', 'coro 5 to 10']);
  await touchDown({ x: 120 }, { x: 200 });
  expect(bands()).toEqual(['intro 0 to 4', 'coro 4 to 10']);

  await touchDown({ x: 200 });
  await send(edge, 'Pan', 'onUpdate', { absoluteX: 170 });
  await send(edge, 'Pan', 'onEnd', {}, true);
  expect(bands()).toEqual(['intro 0 to 4', 'coro 4 to 10']);
});

test('a drag scrolls, a flick glides on, and a tap seeks', async () => {
  await send(timeline(), 'Pan', 'onBegin', { absoluteX: 300 });
  await send(timeline(), 'Pan', 'onUpdate', { absoluteX: 150 });
  expect(bands()).toEqual(['coro 4 to 10', 'mambo 20 to 30']);
  await send(timeline(), 'Pan', 'onEnd', { velocityX: -20_000 });
  await wait(1000);
  expect(bands()).toEqual(['mambo 20 to 30']);

  await send(timeline(), 'Tap', 'onStart', { x: WIDTH - 16 - 22 });
  expect(screen.getByText('2:36 / 2:40')).toBeOnTheScreen();
});

test('a tap that was meant for the control before does not seek', async () => {
  fireEvent.press(screen.getByRole('button', { name: 'Next section' }), {
    nativeEvent: { pageX: 200, pageY: 200, timestamp: performance.now() },
  });
  const tapThere = () =>
    send(timeline(), 'Tap', 'onStart', {
      x: 236,
      absoluteX: 200,
      absoluteY: 200,
    });
  await tapThere();
  expect(screen.getByText('0:00 / 2:40')).toBeOnTheScreen();
  await wait(2000);
  await tapThere();
  expect(screen.getByText('0:40 / 2:40')).toBeOnTheScreen();
});

test('a pinch zooms in between the fingers', async () => {
  const allTouches = [{ x: 150 }, { x: 190 }];
  await send(timeline(), 'Pinch', 'onTouchesDown', { allTouches });
  await send(timeline(), 'Pinch', 'onChange', { scaleChange: 10 });
  await send(timeline(), 'Pinch', 'onEnd');
  expect(bands()).toEqual(['coro 4 to 10']);
  expect(screen.getByRole('button', { name: 'Zoom in' })).toBeDisabled();
});

test('the view goes along with a finger on the overview', async () => {
  const overview = detectorIn('Place in the song');
  layOut(overview);
  await send(overview, 'Pan', 'onUpdate', { x: WIDTH * 0.6 });
  expect(bands()).toEqual(['mambo 20 to 30']);
});

test('the view follows the playhead, but not while a finger holds it', async () => {
  const wayBack = () =>
    screen.queryByRole('button', { name: 'Back to the playhead' });
  await send(timeline(), 'Pinch', 'onChange', { scaleChange: 8 });
  await send(timeline(), 'Pinch', 'onEnd');
  await send(timeline(), 'Tap', 'onStart', { x: 250 });
  tap('Start');
  await wait(4000);
  expect(wayBack()).toBeNull();

  await send(timeline(), 'Pan', 'onBegin', { absoluteX: 100 });
  await send(timeline(), 'Pan', 'onUpdate', { absoluteX: 99 });
  await wait(4000);
  expect(wayBack()).toBeOnTheScreen();
});
