import { onlineManager } from '@tanstack/react-query';

import { createFakeServices } from '../../../../../dev/fakes/createFakeServices';
import { FakeApi } from '../../../../test/FakeApi';
import { createApiClient } from '../../../services/http/apiClient';
import { createQueryClient } from '../../../services/http/queryCache';
import { setPersistedStorage } from '../../../store/createPersistedStore';
import { useUploadQueueStore } from '../uploadQueueStore';
import { applyPendingChanges, listPendingChanges } from './pendingChanges';
import { discardUploads, enqueueUpload, getUploads } from './uploadQueue';
import { startUploadRunner } from './uploadRunner';

const PHOTO = {
  id: 'p',
  contentType: 'image/jpeg',
  name: 'Photo.jpg',
  takenAt: null,
  addedAt: '2027-01-08T10:00:00.000Z',
};
const LIST_KEY = ['notes'];
const HOUR_MS = 3_600_000;

let api, fileStore, queryClient, stopRunner;

function enqueueNote(entityId, method, body) {
  const url = method === 'POST' ? '/notes' : `/notes/${entityId}`;
  enqueueUpload({ kind: 'note', entityId, label: 'Note', method, url, body, queryKeys: [LIST_KEY] });
}

function enqueuePhoto(parentId) {
  fileStore.files['account/p.jpg'] = 'data:,photo';
  enqueueUpload({
    kind: 'file',
    entityId: 'p',
    parentId,
    label: 'Photo',
    method: 'PUT',
    url: '/photos/p',
    file: PHOTO,
    queryKeys: [],
  });
}

async function goOnline(durationMs = 0) {
  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(durationMs);
}

function listBodies(route) {
  return api.getRequests(route).map(({ body }) => body);
}

function listVisibleNotes() {
  const { data, dataUpdatedAt } = queryClient.getQueryState(LIST_KEY);
  const changes = listPendingChanges(getUploads(), { kind: 'note', dataUpdatedAt });
  return applyPendingChanges(data, changes, ({ entityId, body }, cached) => ({
    ...cached,
    id: entityId,
    ...body,
  }));
}

beforeEach(() => {
  api = new FakeApi();
  for (const route of ['POST /notes', 'PUT /notes/a', 'PUT /notes/b', 'PATCH /notes/a', 'PUT /photos/p'])
    api.respond(route);
  const services = { ...createFakeServices(), httpAdapter: api.adapter };
  fileStore = services.fileStore;
  queryClient = createQueryClient();
  setPersistedStorage(services.keyValueStore);
  useUploadQueueStore.resetState();
  onlineManager.setOnline(false);
  stopRunner = startUploadRunner({
    api: createApiClient(services, { getToken: () => 'token' }),
    fileStore,
    queryClient,
  });
});

afterEach(() => stopRunner());

describe('coalescing', () => {
  it('sends only the last of several PUTs', async () => {
    enqueueNote('a', 'PUT', { text: 'one', isPinned: true });
    enqueueNote('a', 'PUT', { text: 'two' });

    await goOnline();

    expect(listBodies('PUT /notes/a')).toEqual([{ text: 'two' }]);
  });

  it('merges a PATCH into a POST that has not been tried', async () => {
    enqueueNote('a', 'POST', { id: 'a', text: 'one' });
    enqueueNote('a', 'PATCH', { text: 'two' });

    await goOnline();

    expect(listBodies('POST /notes')).toEqual([{ id: 'a', text: 'two' }]);
  });

  it('sends a PATCH separately after a POST whose response was lost', async () => {
    api.failWithNetworkError('POST /notes');
    enqueueNote('a', 'POST', { id: 'a', text: 'one' });
    await goOnline();

    api.respond('POST /notes');
    enqueueNote('a', 'PATCH', { text: 'two' });
    await jest.advanceTimersByTimeAsync(2_000);

    expect(listBodies('PATCH /notes/a')).toEqual([{ text: 'two' }]);
  });

  it('sends a save that is made while the previous one is in transit', async () => {
    onlineManager.setOnline(true);
    enqueueNote('a', 'PUT', { text: 'one' });
    enqueueNote('a', 'PUT', { text: 'two' });

    await jest.advanceTimersByTimeAsync(0);

    expect(listBodies('PUT /notes/a')).toEqual([{ text: 'one' }, { text: 'two' }]);
  });

  it('sends a correction in place of a rejected POST', async () => {
    api.respondWithError('POST /notes', 400, 'validation_failed');
    enqueueNote('a', 'POST', { id: 'a', text: '' });
    await goOnline();

    enqueueNote('a', 'PATCH', { text: 'fixed' });
    await jest.advanceTimersByTimeAsync(0);

    expect(listBodies('POST /notes')[1]).toEqual({ id: 'a', text: 'fixed' });
  });
});

describe('files', () => {
  it('holds a photo until its parent has been sent, even if the parent is saved again', async () => {
    api.failWithNetworkError('PUT /notes/a');
    enqueueNote('a', 'PUT', { text: 'one' });
    enqueuePhoto('a');
    enqueueNote('a', 'PUT', { text: 'two' });

    await goOnline(HOUR_MS);

    expect(api.getRequests('PUT /photos/p')).toEqual([]);
  });

  it('sends a photo once, with the time that it was added', async () => {
    enqueueNote('a', 'PUT', {});
    enqueuePhoto('a');

    await goOnline(HOUR_MS);

    expect(api.getRequests('PUT /photos/p')).toMatchObject([{ params: { addedAt: PHOTO.addedAt } }]);
  });

  it('rejects a photo that is no longer on the phone', async () => {
    enqueuePhoto('a');
    fileStore.deleteDirectory('account');

    await goOnline();

    expect(getUploads()).toMatchObject([{ state: 'rejected', errorCode: 'local_file_missing' }]);
  });

  it("deletes a discarded parent's photos from the phone", () => {
    enqueuePhoto('a');

    discardUploads(fileStore, 'a');

    expect(fileStore.files).toEqual({});
  });
});

describe('failures', () => {
  it.each([429, 500, 503])('retries a %d after 2, 4 and 8 seconds', async (status) => {
    api.respondWithError('PUT /notes/a', status, 'internal_error');
    enqueueNote('a', 'PUT', {});

    await goOnline(14_000);

    expect(api.getRequests('PUT /notes/a')).toHaveLength(4);
  });

  it('keeps retrying after network errors', async () => {
    api.failWithNetworkError('PUT /notes/a');
    enqueueNote('a', 'PUT', {});

    await goOnline(2 * HOUR_MS);

    expect(getUploads()).toMatchObject([{ state: 'waiting' }]);
  });

  it('retries at once when the connection returns', async () => {
    api.failWithNetworkError('PUT /notes/a');
    enqueueNote('a', 'PUT', {});
    await goOnline();

    onlineManager.setOnline(false);
    await goOnline();

    expect(api.getRequests('PUT /notes/a')).toHaveLength(2);
  });

  it.each([400, 500])('sends other entities while one fails with %d', async (status) => {
    api.respondWithError('PUT /notes/a', status, 'internal_error');
    enqueueNote('a', 'PUT', {});
    enqueueNote('b', 'PUT', {});

    await goOnline();

    expect(api.getRequests('PUT /notes/b')).toHaveLength(1);
  });

  it('shows an upload as rejected after repeated server errors', async () => {
    api.respondWithError('PUT /notes/a', 500, 'internal_error');
    enqueueNote('a', 'PUT', {});

    await goOnline(HOUR_MS);

    expect(getUploads()).toMatchObject([{ state: 'rejected', attemptCount: 8 }]);
  });

  it('drops an entity that the server has deleted, with its photos', async () => {
    api.respondWithError('PUT /notes/a', 410, 'entity_deleted');
    enqueueNote('a', 'PUT', {});
    enqueuePhoto('a');

    await goOnline();

    expect(getUploads()).toEqual([]);
  });

  it('treats a 404 to a DELETE as sent', async () => {
    api.respondWithError('DELETE /notes/a', 404, 'not_found');
    enqueueNote('a', 'DELETE');

    await goOnline();

    expect(getUploads()).toMatchObject([{ state: 'sent' }]);
  });

  it('sends nothing more after it is stopped', async () => {
    enqueueNote('a', 'PUT', {});
    enqueueNote('b', 'PUT', {});
    onlineManager.setOnline(true);

    stopRunner();
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(api.getRequests('PUT /notes/b')).toEqual([]);
  });
});

describe('the overlay on cached data', () => {
  it('applies additions, edits and deletions', () => {
    queryClient.setQueryData(LIST_KEY, [{ id: 'a', text: 'old' }, { id: 'b' }]);

    enqueueNote('a', 'PATCH', { text: 'new' });
    enqueueNote('b', 'DELETE');
    enqueueNote('c', 'PUT', {});

    expect(listVisibleNotes()).toEqual([{ id: 'a', text: 'new' }, { id: 'c' }]);
  });

  it('keeps sent items while the list has not been fetched again', async () => {
    queryClient.setQueryData(LIST_KEY, [], { updatedAt: Date.now() - 1 });
    enqueueNote('a', 'PUT', {});
    enqueueNote('b', 'PUT', {});

    await goOnline(HOUR_MS);

    expect(listVisibleNotes()).toEqual([{ id: 'a' }, { id: 'b' }]);
  });

  it("shows the server's version once the list has been fetched again", async () => {
    enqueueNote('a', 'PUT', { text: 'from the phone' });
    await goOnline(1);

    queryClient.setQueryData(LIST_KEY, [{ id: 'a', text: 'from the server' }]);

    expect(listVisibleNotes()).toEqual([{ id: 'a', text: 'from the server' }]);
  });
});
