import { fireEvent, screen } from '@testing-library/react-native';
import { addCameraRoutes } from '../../../dev/testing/app/cameraRoutes';
import { createPage } from '../../../dev/testing/app/fixtures';
import {
  advanceTime,
  pressControl,
  TestApp,
} from '../../../dev/testing/app/TestApp';
import {
  addTvRoutes,
  CHANNEL_PATH,
  CHANNELS,
} from '../../../dev/testing/app/tvRoutes';
import { Timeline } from './Timeline';

const PROGRAMME = {
  channelId: CHANNELS[0].id,
  title: 'Morning news',
  description: '',
  startsAt: '2025-03-04T09:00:00.000Z',
  endsAt: '2025-03-04T10:00:00.000Z',
};

const listElements = root => root.findAll(() => true);
const getPositionText = () =>
  screen.getByTestId('playback-position').props.children;

/** Advances the clock without running timers, which cause renders of their own. */
function reportProgress(positionSeconds: number) {
  jest.setSystemTime(Date.now() + 1_000);
  fireEvent(screen.getByTestId('video'), 'progress', positionSeconds);
}

it.each([
  ['a channel', /^TV/, 'Meridian One', PROGRAMME.title],
  ['a camera', /^Cameras/, /^Hallway/, 'Hallway'],
])(
  're-renders only the timeline while %s plays',
  async (_source, tabName, itemName, expectedHeading) => {
    const app = new TestApp();
    addCameraRoutes(app.api);
    addTvRoutes(app.api);
    app.api.routes[`GET ${CHANNEL_PATH}/programmes`] = () =>
      createPage([PROGRAMME]);
    await app.launchAndSignIn();
    await pressControl(tabName);
    await pressControl(itemName);
    reportProgress(1);
    await advanceTime(500);
    expect(
      screen.getByRole('heading', { name: expectedHeading }),
    ).toBeOnTheScreen();
    const previousPositionText = getPositionText();
    // A render gives each element that it returns a new props object.
    const previousProps = new Set(
      listElements(screen.UNSAFE_root).map(({ props }) => props),
    );

    reportProgress(2);
    reportProgress(3);

    expect(getPositionText()).not.toBe(previousPositionText);
    const timelineElements = new Set(
      listElements(screen.UNSAFE_getByType(Timeline)),
    );
    const otherRenderedTypes = listElements(screen.UNSAFE_root)
      .filter(
        element =>
          !previousProps.has(element.props) && !timelineElements.has(element),
      )
      .map(({ type }) => type);
    expect(otherRenderedTypes).toEqual([]);
  },
);
