import { createMediaFiles } from '../mediaFiles';

const mockUpload = jest.fn();
const mockDeleteDirectory = jest.fn();

jest.mock('expo-file-system', () => ({
  Directory: jest.fn(() => ({ exists: true, delete: mockDeleteDirectory })),
  File: jest.fn(() => ({ upload: mockUpload })),
  Paths: {},
  UploadType: { MULTIPART: 1 },
}));

const UPLOAD_URL = 'https://api.dueleaf.example/media';

function uploadPhoto(onProgress = jest.fn()) {
  return createMediaFiles().uploadFile(
    new Request(UPLOAD_URL, { headers: { Authorization: 'Bearer token' } }),
    { uri: 'file:///photo.jpg', mimeType: 'image/jpeg' },
    { signal: new AbortController().signal, onProgress },
  );
}

test('an upload is an authorised multipart request', async () => {
  mockUpload.mockResolvedValue({ status: 200, body: '{}' });

  await uploadPhoto();

  expect(mockUpload.mock.lastCall).toMatchObject([
    UPLOAD_URL,
    { uploadType: 1, fieldName: 'file', headers: { Authorization: 'Bearer token' } },
  ]);
});

test('progress is reported as a fraction', async () => {
  const onProgress = jest.fn();
  mockUpload.mockResolvedValue({ status: 200, body: '{}' });
  await uploadPhoto(onProgress);

  mockUpload.mock.lastCall[1].onProgress({ bytesSent: 1, totalBytes: 4 });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test('a refusal keeps its status', async () => {
  mockUpload.mockResolvedValue({ status: 415, body: '{}' });

  expect((await uploadPhoto()).status).toBe(415);
});

test('a network error is passed on', async () => {
  mockUpload.mockRejectedValue(new Error('Offline'));

  await expect(uploadPhoto()).rejects.toThrow('Offline');
});

test('the cache of the previous launch is deleted', () => {
  mockDeleteDirectory.mockClear();

  createMediaFiles();

  expect(mockDeleteDirectory).toHaveBeenCalled();
});
