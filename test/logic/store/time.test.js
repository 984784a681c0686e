import { createTimeStore } from '../../../src/store/time';
import { createManualClock } from '../../support/manualClock';

function startedAt(instant, zone) {
  const clock = createManualClock(instant, zone);
  const appState = { watch: jest.fn() };
  const time = createTimeStore({ clock, appState });
  time.start();
  return { clock, time, returnToApp: appState.watch.mock.calls[0][0] };
}

test('the day changes at midnight and not before', () => {
  const { clock, time } = startedAt('2027-05-10T23:58:30+09:00', 'Asia/Seoul');

  clock.advance(89_999);
  expect(time.getState()).toMatchObject({ today: '2027-05-10', time: '23:59' });
  clock.advance(1);
  expect(time.getState()).toMatchObject({ today: '2027-05-11', time: '00:00' });
});

test('a new zone is picked up on return to the app', () => {
  const { clock, time, returnToApp } = startedAt('2027-05-11T08:00+09:00', 'Asia/Seoul');

  clock.travelTo('America/Los_Angeles');
  returnToApp(true);

  expect(time.getState()).toEqual({
    today: '2027-05-10',
    time: '16:00',
    zone: 'America/Los_Angeles',
  });
});
