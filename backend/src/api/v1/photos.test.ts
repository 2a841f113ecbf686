import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { LIMITS } from '@outgate/domain';
import sharp from 'sharp';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { startTestServer } from '../../../test/testServer.ts';
import { photoForm, picture, testYard } from '../../../test/testTrips.ts';

const server = await startTestServer({ logger: false });
afterAll(server.close);
const { agent, traffic, addTrip, addPhoto } = await testYard(server);
const elsewhere = await testYard(server);
const trip = await addTrip();

const upload = (bytes, id) => agent.post('/photos', photoForm(trip.id, bytes, id));
const fetchImage = async ({ data }, query) =>
  (await traffic.get(`/photos/${data.path}`, query)).rawPayload;
const factsOf = async (receipt, query) => sharp(await fetchImage(receipt, query)).metadata();
const countFiles = async () =>
  (await readdir(server.photoFolder, { recursive: true })).filter((name) => name.endsWith('.jpg'))
    .length;
const noise = () =>
  sharp({ create: { width: 400, height: 300, channels: 3, noise: { type: 'gaussian' } } });

describe('a stored photo', () => {
  it('is upright, 1600 px at most, and says nothing of where it was taken', async () => {
    const sideways = await picture(4032, 3024)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '25/1 40/1 0/1' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    expect(await sharp(sideways).metadata()).toHaveProperty('exif');
    const receipt = await upload(sideways);
    const full = await factsOf(receipt);
    expect(full).toMatchObject({ format: 'jpeg', width: 1200, height: 1600 });
    expect([full.exif, full.xmp, full.orientation]).toEqual([undefined, undefined, undefined]);
    expect(await factsOf(receipt, { size: 'thumbnail' })).toMatchObject({
      width: 240,
      height: 320,
    });
  });

  it.each(['jpeg', 'png', 'webp'])('from a small %s is a JPEG of the same size', async (format) => {
    const receipt = await upload(await picture(800, 600).toFormat(format).toBuffer());
    expect(await factsOf(receipt)).toMatchObject({ format: 'jpeg', width: 800, height: 600 });
  });

  it('is served to its own center alone, to be cached privately', async () => {
    const address = `/photos/${await addPhoto(trip)}`;
    expect((await agent.get(address)).headers).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'private, max-age=31536000, immutable',
      vary: expect.stringContaining('authorization'),
    });
    expect((await server.anonymous.get(address)).status).toBe(401);
    for (const path of [address, `/photos/${randomUUID()}.jpg`, '/photos/..%2Fnotes.txt']) {
      const { error, headers } = await elsewhere.agent.get(path);
      expect([error.message, headers['cache-control']]).toEqual(['Photo not found', 'no-store']);
    }
    expect((await elsewhere.agent.post('/photos', photoForm(trip.id))).status).toBe(404);
  });

  it('is the one that won its id, among uploads at the same moment or later', async () => {
    const id = randomUUID();
    const before = await countFiles();
    const widths = [100, 101, 102, 103];
    const images = await Promise.all(widths.map((width) => picture(width).jpeg().toBuffer()));
    const replies = await Promise.all(images.map((bytes) => upload(bytes, id)));
    replies.push(await upload(undefined, id));

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 201]);
    const width = widths[replies.findIndex(({ status }) => status === 201)];
    for (const reply of replies) expect(await factsOf(reply)).toMatchObject({ width });
    expect(await countFiles()).toBe(before + 2);
    const otherTrip = photoForm((await addTrip()).id, undefined, id);
    expect((await agent.post('/photos', otherTrip)).error.code).toBe('duplicate');
  });

  it('is not acknowledged while the disk refuses it, and can be sent again', async () => {
    const id = randomUUID();
    vi.spyOn(server.parts.photos, 'save').mockRejectedValueOnce(new Error('No space left'));
    expect((await upload(undefined, id)).status).toBe(500);
    expect((await upload(undefined, id)).status).toBe(201);
  });
});

describe('an upload is refused, and leaves nothing,', () => {
  const cutShort = (format) => async () => {
    const bytes = await noise().toFormat(format).toBuffer();
    return bytes.subarray(0, bytes.length * 0.9);
  };
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  const WRONG_KIND = [422, 'A photo must be a JPEG, PNG or WebP image'];
  const DAMAGED = [422, 'The photo is damaged or incomplete'];

  it.each([
    ['empty', () => Buffer.alloc(0), WRONG_KIND],
    ['an SVG', () => Buffer.from(svg), WRONG_KIND],
    ['a TIFF', () => picture().tiff().toBuffer(), WRONG_KIND],
    ['most of a JPEG', cutShort('jpeg'), DAMAGED],
    ['most of a PNG', cutShort('png'), DAMAGED],
    ['most of a WebP', cutShort('webp'), DAMAGED],
    ['too heavy', () => Buffer.alloc(LIMITS.photoBytes + 1), [413, 'A photo can be at most 10 MB']],
    [
      'too wide',
      () => picture(10_000, 5001).jpeg({ optimiseCoding: false }).toBuffer(),
      [413, 'A photo can be at most 50 megapixels'],
    ],
  ])('when it is %s', async (_what, make, refusal) => {
    const before = await countFiles();
    const { status, error } = await upload(await make());
    expect([status, error.message]).toEqual(refusal);
    expect(await countFiles()).toBe(before);
  });

  it('when its id is no UUID', async () => {
    expect((await upload(undefined, 'photo-1')).error.fields).toEqual({ id: 'Id must be a UUID' });
  });
});
