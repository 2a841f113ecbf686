import { camera, photoFile, sizeOfPhoto } from '../../test/fakeCamera';
import { pickPhotos } from './gallery';
import { shrinkPhoto } from './photos';

test.each([
  [3024, 4032, '1200x1600'],
  [4032, 3024, '1600x1200'],
  [1600, 1600, '1600x1600'],
  [800, 600, '800x600'],
])('a photo of %d by %d is kept at %s', async (width, height, size) => {
  expect(sizeOfPhoto(await shrinkPhoto(photoFile(width, height)))).toBe(size);
});

test('a PNG, which may be transparent, is not made a JPEG', async () => {
  expect(await shrinkPhoto(photoFile(800, 600, 'PNG'))).toMatch(/\.webp$/);
  expect(await shrinkPhoto(photoFile(800, 600, 'heic'))).toMatch(/\.jpeg$/);
});

test('the gallery gives what was chosen, and nothing when it is closed', async () => {
  expect(await pickPhotos(3)).toEqual([]);
  camera.gallery = [photoFile()];
  expect(await pickPhotos(3)).toEqual(camera.gallery);
});
