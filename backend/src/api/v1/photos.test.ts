import { randomUUID } from 'node:crypto';
import { readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY, LIMITS } from '@outgate/domain';
import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';
import { pngWithPackedText } from '../../../test/packedPng.ts';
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
const transparent = (width = 80, height = 60) =>
  sharp({ create: { width, height, channels: 4, background: '#0000' } });
const noise = (width = 400) =>
  sharp({ create: { width, height: 300, channels: 3, noise: { type: 'gaussian' } } });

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

  it.each([
    ['PNG', transparent().png()],
    ['palette PNG', transparent().png({ palette: true })],
    ['grey PNG', transparent().toColourspace('b-w').png()],
    ['16-bit PNG', transparent().toColourspace('rgb16').png()],
    ['16-bit grey PNG', transparent().toColourspace('grey16').png()],
    ['large PNG', transparent(2000, 1500).png()],
    ['WebP', transparent().webp()],
  ])('from a transparent %s is white', async (_what, image) => {
    const stored = await fetchImage(await upload(await image.toBuffer()));
    expect(new Set(await sharp(stored).raw().toBuffer())).toEqual(new Set([255]));
  });

  it('from a PNG is made without unpacking its text', async () => {
    const png = await pngWithPackedText();
    const peakKb = process.resourceUsage().maxRSS;
    expect(await factsOf(await upload(png))).toMatchObject({ width: 80, height: 60 });
    expect(process.resourceUsage().maxRSS - peakKb).toBeLessThan(200 * 1024);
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
});

describe('an upload that cannot be stored', () => {
  it('is told so, as is /health, until the photo folder can be written to again', async () => {
    const id = randomUUID();
    const health = () => server.app.inject('/health');
    server.clock.advance(DAY);
    // Permissions would not stop a test that runs as root.
    const obstacle = join(server.photoFolder, server.clock.now().toISOString().slice(0, 10));
    await writeFile(obstacle, '');
    for (const reply of [await upload(undefined, id), await health()]) {
      expect([reply.statusCode, reply.json().error.message]).toEqual([
        503,
        'The server’s photo folder is full or cannot be written to',
      ]);
    }

    await rm(obstacle);
    expect((await health()).statusCode).toBe(200);
    expect(await readdir(obstacle)).toEqual([]);
    expect((await upload(undefined, id)).status).toBe(201);
  });

  it('leaves no file when the disk fills partway', async () => {
    const before = await countFiles();
    function* half() {
      yield 'The first half';
      throw new Error('No space left');
    }
    const saving = server.deps.photos.save({ thumbnail: 'Whole', full: half() }, new Date());
    await expect(saving).rejects.toThrow('PHOTO_DIR cannot be written to');
    expect(await countFiles()).toBe(before);
  });

  it('leaves no file when the database refuses its row', async () => {
    const [id, before] = [randomUUID(), await countFiles()];
    await server.pool.query(`ALTER TABLE photos ADD CHECK (id <> '${id}')`);
    expect((await upload(undefined, id)).status).toBe(500);
    expect(await countFiles()).toBe(before);
  });
});

describe('an upload is refused, and leaves nothing,', () => {
  const cutShort = (format, width) => async () => {
    const bytes = await noise(width).toFormat(format).toBuffer();
    return bytes.subarray(0, bytes.length * 0.9);
  };
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  const WRONG_KIND = [422, 'A photo must be a JPEG, PNG or WebP image'];
  const TOO_LONG = [413, 'A photo can be at most 30,000 pixels wide or tall'];
  const DAMAGED = [422, 'The photo is damaged or incomplete'];

  it.each([
    ['empty', () => Buffer.alloc(0), WRONG_KIND],
    ['an SVG', () => Buffer.from(svg), WRONG_KIND],
    ['a TIFF', () => picture().tiff().toBuffer(), WRONG_KIND],
    ['most of a JPEG', cutShort('jpeg'), DAMAGED],
    ['most of a large JPEG', cutShort('jpeg', 2000), DAMAGED],
    ['most of a PNG', cutShort('png'), DAMAGED],
    ['most of a WebP', cutShort('webp'), DAMAGED],
    ['too heavy', () => Buffer.alloc(LIMITS.photoBytes + 1), [413, 'A photo can be at most 10 MB']],
    [
      'too many pixels',
      () => picture(10_000, 5001).jpeg({ optimiseCoding: false }).toBuffer(),
      [413, 'A photo can be at most 50 megapixels'],
    ],
    ['too wide', () => picture(30_001, 10).png().toBuffer(), TOO_LONG],
    ['too tall', () => picture(10, 30_001).png().toBuffer(), TOO_LONG],
    [
      'too large to hold whole',
      async () => {
        const jpeg = await picture().toColourspace('cmyk').jpeg({ progressive: true }).toBuffer();
        // Only the frame's header is made to say 7,000 × 7,000, since nothing more may be read.
        const sizeAt = jpeg.indexOf('ffc2', 'hex') + 5;
        for (const at of [sizeAt, sizeAt + 2]) jpeg.writeUInt16BE(7000, at);
        return jpeg;
      },
      [413, 'The photo is too large to open. Save it as an ordinary JPEG'],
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
