/** The initial upload, invites, members and the change log. */
import { ERROR_STATUS } from '@hearthday/protocol';
import { wordError } from '../../../src/i18n/errors';
import { ApiError } from '../../../src/services/sync/apiError';
import { MAX_BACKOFF_MS } from '../../../src/services/sync/retry';
import { INVITE_CODE, OTHER_USER, rejectWithNetworkError } from '../../support/memoryApi';
import { settle } from '../../support/testDevice';
import {
  PIANO,
  UPLOAD_ROUTE,
  startAsMember,
  startAsOwner,
  startSignedOut,
  startWithLocalTimetable,
} from './fixture';

let fixture;

const shareTimetable = () => fixture.app.sharing.shareTimetable(fixture.timetableId);

describe('the initial upload', () => {
  async function shareOfflineAndEdit() {
    await fixture.setOnline(false);
    await expect(shareTimetable()).rejects.toThrow('unreachable');
    await fixture.updateSlot({ place: 'Hall' });
  }

  beforeEach(async () => {
    fixture = await startWithLocalTimetable();
  });

  test('requires a sign-in', async () => {
    await fixture.app.account.signOut();

    await expect(shareTimetable()).rejects.toMatchObject({ reason: 'signed_out' });
  });

  test('requires apiUrl', async () => {
    fixture = await startSignedOut({ apiUrl: undefined });
    await fixture.addLocalTimetable();

    await expect(shareTimetable()).rejects.toThrow('sync.noServer');
  });

  test('does not include edits made after it was queued', async () => {
    await shareOfflineAndEdit();
    await fixture.setOnline(true);

    expect(fixture.getRequests(UPLOAD_ROUTE).at(-1).body.slots[0].place).toBe('Room 4');
  });

  test('is followed by the later edits, also after a restart', async () => {
    await shareOfflineAndEdit();
    await fixture.restartApp();
    await fixture.setOnline(true);

    expect(fixture.getServerSlot().place).toBe('Hall');
  });

  test('with a lost response does not lose a later edit', async () => {
    fixture.api.overrideRoute(UPLOAD_ROUTE, (forwardRequest) => {
      forwardRequest();
      return rejectWithNetworkError();
    });
    await expect(shareTimetable()).rejects.toThrow('unreachable');
    await fixture.updateSlot({ place: 'Hall' });

    fixture.api.restoreRoutes();
    await fixture.advanceTime(MAX_BACKOFF_MS);

    expect(fixture.getServerSlot().place).toBe('Hall');
  });

  test('when rejected leaves the timetable local, including later edits', async () => {
    await shareOfflineAndEdit();
    fixture.api.failRoute(UPLOAD_ROUTE, 'too_many_timetables');
    await fixture.setOnline(true);

    expect(fixture.getTimetable()).toMatchObject({ shared: false, slots: [{ place: 'Hall' }] });
  });

  test('when rejected with id_taken succeeds on retry under a new id', async () => {
    fixture.api.createOtherUsersTimetable({ id: fixture.timetableId, name: 'Original' });
    await expect(shareTimetable()).rejects.toMatchObject({ reason: 'id_taken' });

    await fixture.retryFirstNotice();

    expect(fixture.api.timetables.get(fixture.getTimetable().id).name).toBe('Mia');
  });
});

describe('as the owner', () => {
  beforeEach(async () => {
    fixture = await startAsOwner();
  });

  test('shareTimetable returns the active invite', async () => {
    const expectedInvite = fixture.getTimetable().invite;

    expect(await shareTimetable()).toEqual(expectedInvite);
  });

  test('shareTimetable replaces an invite that was used since the last pull', async () => {
    const usedCode = fixture.getTimetable().invite.code;
    fixture.api.sockets.clear();
    fixture.api.joinAsOtherUser(fixture.timetableId);

    expect((await shareTimetable()).code).not.toBe(usedCode);
  });

  test('createInvite stores the new invite', async () => {
    const invite = await fixture.app.sharing.createInvite(fixture.timetableId);

    expect(fixture.getTimetable().invite).toEqual(invite);
  });

  test('revokeInvite clears the invite', async () => {
    await fixture.app.sharing.revokeInvite(fixture.timetableId);
    await settle();

    expect(fixture.getTimetable().invite).toBeNull();
  });

  test('removeMember removes the member', async () => {
    fixture.api.joinAsOtherUser(fixture.timetableId);
    await fixture.app.sharing.removeMember(fixture.timetableId, OTHER_USER.id);
    await settle();

    expect(fixture.getTimetable().members).toMatchObject([
      { name: 'Alex', isOwner: true, isCurrentUser: true },
    ]);
  });

  test('renameTimetable updates the server', async () => {
    await fixture.app.timetables.renameTimetable(fixture.timetableId, 'Amelia');

    expect(fixture.getServerTimetable().name).toBe('Amelia');
  });

  test('deleteTimetable leaves no local copy', async () => {
    await fixture.app.timetables.deleteTimetable(fixture.timetableId);
    await fixture.restartApp();

    expect(fixture.getTimetables()).toEqual([]);
  });

  test.each([
    ['timetables', 'renameTimetable', ['Amelia']],
    ['timetables', 'deleteTimetable', []],
    ['sharing', 'createInvite', []],
    ['sharing', 'revokeInvite', []],
    ['sharing', 'removeMember', [OTHER_USER.id]],
    ['sharing', 'leaveTimetable', []],
  ])('%s.%s requires a connection', async (service, method, args) => {
    await fixture.setOnline(false);

    await expect(fixture.app[service][method](fixture.timetableId, ...args)).rejects.toThrow(
      'unreachable',
    );
  });
});

describe('as a member', () => {
  async function revertChangeAt(index) {
    const changes = await fixture.app.sharing.fetchRecentChanges(fixture.timetableId);
    await fixture.app.timetables.revertChange(changes[index]);
    await settle();
  }

  beforeEach(async () => {
    fixture = await startAsMember();
  });

  test.each(['invite_unknown', 'invite_used', 'invite_expired', 'timetable_full'])(
    'acceptInvite reports %s on the field `code`',
    async (reason) => {
      fixture.api.failRoute('POST /invites/accept', reason);

      await expect(fixture.app.sharing.acceptInvite(INVITE_CODE)).rejects.toMatchObject({
        reason,
        details: { field: 'code' },
      });
    },
  );

  test('leaveTimetable removes the timetable', async () => {
    await fixture.app.sharing.leaveTimetable(fixture.timetableId);
    await fixture.restartApp();

    expect(fixture.getTimetables()).toEqual([]);
  });

  test('leaveTimetable creates no notice', async () => {
    await fixture.app.sharing.leaveTimetable(fixture.timetableId);
    await settle();

    expect(fixture.getNotices()).toEqual([]);
  });

  test('revertChange preserves a later change to another field', async () => {
    await fixture.updateSlotAsOtherUser({ pickupTime: '16:30' });
    await fixture.updateSlotAsOtherUser({ place: 'Hall' });

    await revertChangeAt(1);

    expect(fixture.getServerSlot()).toMatchObject({ pickupTime: '16:00', place: 'Hall' });
  });

  test('revertChange deletes an added slot', async () => {
    fixture.api.editAsOtherUser(fixture.timetableId, { ...PIANO, subject: 'Chess' });

    await revertChangeAt(0);

    expect(fixture.getTimetable().slots).toMatchObject([{ subject: 'Piano' }]);
  });
});

test.each([...Object.keys(ERROR_STATUS), 'unreachable', 'unknown'])(
  'the error %s has a translation',
  (reason) => {
    expect(wordError(new ApiError(reason))).not.toContain('sync.refusals');
  },
);
