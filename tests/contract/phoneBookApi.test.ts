import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import {
  createCsvDocument,
  createValues,
} from '../../dev/testing/phoneBookFactories';
import { BACKENDS } from './backends';

const expectFailure = (request: Promise<unknown>, failure: object) =>
  expect(request).rejects.toMatchObject({ failure });

describe.each(BACKENDS)('%s', (_name, startBackend) => {
  let backend, api, credentials, token;

  beforeAll(async () => {
    backend = await startBackend();
  });
  afterAll(() => backend?.stop());
  beforeEach(async () => {
    ({ api, credentials } = await backend.createInstitution());
    ({ token } = await api.signIn(credentials));
  });

  const addEntry = (overrides = {}) =>
    api.createEntry(token, { id: randomUUID(), ...createValues(overrides) });
  const editEntry = (entry, changes) =>
    api.updateEntry(token, entry.id, { ...entry, ...changes });
  const listEntries = async () => (await api.listEntries(token)).entries;
  const listLabels = async () => (await listEntries()).map(e => e.label);

  describe('accounts', () => {
    test('ignores case and outer spaces in the username', async () => {
      const username = ` ${credentials.username.toUpperCase()} `;
      expect(await api.signIn({ ...credentials, username })).toEqual({
        token: expect.any(String),
        institution: { id: expect.any(String), name: expect.any(String) },
      });
    });

    test('refuses a wrong password', () =>
      expectFailure(api.signIn({ ...credentials, password: 'wrong' }), {
        kind: 'unauthorized',
      }));

    test('throttles sign-in after 10 failures', async () => {
      for (let count = 0; count < 10; count += 1) {
        await api.signIn({ ...credentials, password: 'wrong' }).catch(String);
      }
      await expectFailure(api.signIn(credentials), {
        kind: 'throttled',
        retryAfterSeconds: expect.any(Number),
      });
    });

    test('revokes only the token that signs out', async () => {
      const otherToken = (await api.signIn(credentials)).token;
      await api.signOut(otherToken);
      await expectFailure(api.listEntries(otherToken), {
        kind: 'unauthorized',
      });
      expect(await listEntries()).toEqual([]);
    });
  });

  describe('entries', () => {
    test('lists a created entry with its values and author', async () => {
      const values = {
        extension: '12',
        internalCode: '*99',
        linkedChecklistIds: ['unknown-checklist'],
      };
      const entry = await addEntry(values);
      expect(entry).toMatchObject({
        ...createValues(values),
        updatedBy: credentials.username,
      });
      expect(await listEntries()).toEqual([entry]);
    });

    test('accepts a house phone code without a number', async () => {
      const entry = await addEntry({ number: '', internalCode: '55' });
      expect(entry.number).toBe('');
    });

    test.each([
      { number: '12' },
      { label: 'x'.repeat(41) },
      { extension: '123456789' },
      { internalCode: '5a' },
      { number: '', internalCode: '55', extension: '1' },
    ])('rejects %j', overrides =>
      expectFailure(addEntry(overrides), { kind: 'invalidRequest' }),
    );

    test('creates no duplicate on a retry', async () => {
      const entry = await addEntry();
      await addEntry({ id: entry.id });
      expect(await listEntries()).toEqual([entry]);
    });

    test('reports a conflict when an id is reused with other values', async () => {
      const storedEntry = await addEntry();
      await expectFailure(addEntry({ id: storedEntry.id, label: 'Lab' }), {
        kind: 'conflict',
        storedEntry,
      });
    });

    test('reports a conflict when updatedAt is older than the stored one', async () => {
      const entry = await addEntry();
      const storedEntry = await editEntry(entry, { number: '555 0101' });
      await expectFailure(editEntry(entry, { number: '555 0102' }), {
        kind: 'conflict',
        storedEntry,
      });
    });

    test('reports notFound for a deleted entry', async () => {
      const entry = await addEntry();
      await api.deleteEntry(token, entry.id);
      await expectFailure(editEntry(entry, {}), { kind: 'notFound' });
      await expectFailure(api.deleteEntry(token, entry.id), {
        kind: 'notFound',
      });
    });

    test('reorders known ids first and leaves updatedAt alone', async () => {
      const [a, b, c] = [await addEntry(), await addEntry(), await addEntry()];
      await api.reorderEntries(token, [randomUUID(), c.id]);
      expect(await listEntries()).toEqual([c, a, b]);
    });
  });

  describe('history', () => {
    test('lists changes newest first, with both versions', async () => {
      const entry = await addEntry();
      await editEntry(entry, { label: 'Lab' });
      await api.deleteEntry(token, entry.id);
      const edited = createValues({ label: 'Lab' });
      expect((await api.listHistory(token, null)).changes).toMatchObject([
        { kind: 'delete', before: edited, after: null },
        { kind: 'edit', before: createValues(), after: edited },
        { kind: 'add', before: null, after: createValues() },
      ]);
    });

    test('pages by 50', async () => {
      await Promise.all(Array.from({ length: 51 }, () => addEntry()));
      const firstPage = await api.listHistory(token, null);
      const lastPage = await api.listHistory(token, firstPage.nextCursor);
      expect(firstPage.changes).toHaveLength(50);
      expect(lastPage).toMatchObject({ changes: [{}], nextCursor: null });
    });

    test('restores a deleted entry under its id', async () => {
      const { id } = await addEntry();
      await api.deleteEntry(token, id);
      const [change] = (await api.listHistory(token, null)).changes;
      await api.restoreChange(token, change.id);
      expect(await listEntries()).toMatchObject([{ id, ...createValues() }]);
    });
  });

  describe('import', () => {
    let preview, labEntry;

    beforeEach(async () => {
      await addEntry();
      labEntry = await addEntry({ label: 'Lab' });
      preview = await api.previewImport(
        token,
        createCsvDocument([
          'Blood Bank,555 0100',
          'Lab,555 0145',
          'NICU,555 0160',
          'Chaplain,12',
        ]),
      );
    });

    test('classifies each row', () => {
      expect(preview.rows).toMatchObject([
        { rowNumber: 2, status: 'duplicate' },
        { rowNumber: 3, status: 'changed', storedEntry: labEntry },
        { rowNumber: 4, status: 'new', values: { number: '555 0160' } },
        { rowNumber: 5, error: { message: expect.stringMatching(/digits/) } },
      ]);
    });

    test('applies a repeated confirmation once', async () => {
      await api.confirmImport(token, preview.id, [3]);
      expect(await api.confirmImport(token, preview.id, [3])).toEqual({
        addedCount: 1,
        replacedCount: 1,
        skippedCount: 2,
        conflictRowNumbers: [],
      });
      expect(await listLabels()).toEqual(['Blood Bank', 'Lab', 'NICU']);
    });

    test('refuses a second confirmation with other rows', async () => {
      await api.confirmImport(token, preview.id, []);
      await expectFailure(api.confirmImport(token, preview.id, [3]), {
        kind: 'alreadyConfirmed',
      });
    });

    test('leaves out a row whose entry changed after the preview', async () => {
      await editEntry(labEntry, { number: '555 0199' });
      const result = await api.confirmImport(token, preview.id, [3]);
      expect(result.conflictRowNumbers).toEqual([3]);
    });

    test('refuses a file without headings, with a reason', () =>
      expectFailure(api.previewImport(token, createCsvDocument([], 'Hello')), {
        kind: 'fileRefused',
        reason: expect.any(String),
      }));
  });

  test.each([
    ['a write', () => addEntry()],
    ['revocation', () => api.signOut(token)],
  ])('notifies a subscriber on connection and after %s', async (_, act) => {
    const emitter = new EventEmitter();
    const onChange = jest.fn(() => emitter.emit('change'));
    const connection = once(emitter, 'change');
    const unsubscribe = api.subscribe(async () => token, onChange);
    await connection;
    await Promise.all([once(emitter, 'change'), act()]);
    unsubscribe();
    expect(onChange).toHaveBeenCalledTimes(2);
  });
});
