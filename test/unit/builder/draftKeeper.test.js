import { DraftConflict, draftKeeper } from '../../../sync/draftKeeper';

const draft = (definition) => ({ definition, base_version: 0 });

function newDevice(stored = null) {
  return { read: async () => stored, change: async (update) => (stored = update(stored)) };
}

let server;
beforeEach(() => {
  server = {
    stored: null,
    losesReplies: false,
    read: async () => server.stored,
    async replace(next, isUnseen) {
      if (server.stored && isUnseen(server.stored.revision)) return server.stored;
      server.stored = next;
      if (server.losesReplies) throw new Error('lost');
      return null;
    },
  };
});

async function openTab(device) {
  const keeper = draftKeeper(device, server);
  const opened = await keeper.open();
  const saveBoth = (definition) => keeper.save(draft(definition)).then(keeper.upload);
  return { ...keeper, opened, saveBoth };
}

async function conflictIn(attempt) {
  const conflict = await attempt.catch((error) => error);
  expect(conflict).toBeInstanceOf(DraftConflict);
  return conflict;
}

test('a draft is on the device first, and follows its owner between devices', async () => {
  const [laptop, tablet] = [newDevice(), newDevice()];
  const tab = await openTab(laptop);
  expect(tab.opened).toBeNull();
  await tab.save(draft('A'));
  expect([tab.isOnServer(), (await openTab(laptop)).opened]).toEqual([false, draft('A')]);
  await tab.upload();
  expect(tab.isOnServer()).toBe(true);

  const onTablet = await openTab(tablet);
  expect(onTablet.opened).toEqual(draft('A'));
  await onTablet.saveBoth('B');
  expect((await openTab(laptop)).opened).toEqual(draft('B'));
});

test('a second tab replaces the first’s work only after seeing all of it', async () => {
  const device = newDevice();
  const [first, second] = [await openTab(device), await openTab(device)];
  await first.saveBoth('first');
  const conflict = await conflictIn(second.saveBoth('second'));
  expect(conflict.theirs).toEqual(draft('first'));

  await first.saveBoth('first again');
  conflict.acknowledge();
  (await conflictIn(second.saveBoth('second'))).acknowledge();
  await second.saveBoth('second');
  expect(server.stored).toMatchObject(draft('second'));
  await conflictIn(first.saveBoth('stale'));
});

test('offline work and another device’s are both kept until one is chosen', async () => {
  const laptop = newDevice();
  await (await openTab(laptop)).save(draft('offline'));
  await (await openTab(newDevice())).saveBoth('elsewhere');

  const tab = await openTab(laptop);
  expect(tab.opened).toEqual(draft('offline'));
  const conflict = await conflictIn(tab.upload());
  expect(server.stored).toMatchObject(draft('elsewhere'));
  conflict.acknowledge();
  await tab.upload();
  expect(server.stored).toMatchObject(draft('offline'));
});

test('an upload whose reply was lost is not taken for someone else’s', async () => {
  const tab = await openTab(newDevice());
  server.losesReplies = true;
  await expect(tab.saveBoth('A')).rejects.toThrow('lost');
  expect(tab.isOnServer()).toBe(false);
  server.losesReplies = false;
  await tab.saveBoth('B');
  expect(server.stored).toMatchObject(draft('B'));
});

test('an edit during an upload is still to be sent', async () => {
  const tab = await openTab(newDevice());
  await tab.save(draft('A'));
  await Promise.all([tab.upload(), tab.save(draft('B'))]);
  expect([server.stored.definition, tab.isOnServer()]).toEqual(['A', false]);
});
