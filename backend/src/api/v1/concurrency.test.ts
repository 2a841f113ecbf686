import { once } from 'node:events';
import { connect } from 'node:net';
import { Readable } from 'node:stream';
import { LIMITS } from '@outgate/domain';
import { afterAll, afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { startTestServer } from '../../../test/testServer.ts';
import { openStream } from '../../../test/testStream.ts';
import { accepted, eventFor, photoForm, picture, testYard } from '../../../test/testTrips.ts';

const server = await startTestServer();
afterAll(server.close);
afterEach(() => void vi.restoreAllMocks());
const { origin, port } = new URL(await server.listen());
const { center, agent, addTrip, addPhoto } = await testYard(server);
const trip = await addTrip();
const newcomer = () => server.signIn('operations', center);

/** Sends the head of a request, then neither writes nor reads, like a phone that lost its signal. */
const stall = async ({ token }, method, path, { headers = '', times = 1 } = {}) => {
  const socket = connect(port, '127.0.0.1').on('error', () => {});
  const [serverSide] = await once(server.app.server, 'connection');
  const closed = new Promise((resolve) => serverSide.once('close', resolve));
  const hangUp = () => socket.destroy() && closed;
  onTestFinished(hangUp);
  const head = `${method} /api/v1${path} HTTP/1.1\r\nHost: yard\r\nAuthorization: Bearer ${token}`;
  socket.write(`${head}\r\n${headers}\r\n`.repeat(times));
  // The server starts timing a connection when it gives it a turn.
  await expect.poll(() => serverSide.timeout, { interval: 2, timeout: 10_000 }).toBe(30_000);
  return { socket, hangUp, timeOut: () => serverSide.setTimeout(1) && closed };
};

describe('uploads', () => {
  const upload = async (person) => (await person.post('/photos', photoForm(trip.id))).status;
  const stallUpload = (person, bytes, path = '/photos') =>
    stall(person, 'POST', path, {
      headers: `Content-Type: multipart/form-data; boundary=b\r\nContent-Length: ${bytes}\r\n`,
    });

  it('that stall hold up their own sender alone, and only until they are cut off', async () => {
    const sender = await newcomer();
    await stallUpload(sender, LIMITS.photoBytes);
    const second = await stallUpload(sender, LIMITS.photoBytes);
    expect(await Promise.all([upload(sender), upload(agent)])).toEqual([429, 201]);
    await second.timeOut();
    expect(await upload(sender)).toBe(201);
  });

  it('of trip lists take turns too, and are told when to try again', async () => {
    const [sender, path] = [
      await server.signIn('traffic', center),
      `/trips/import?center=${center.id}`,
    ];
    await stallUpload(sender, LIMITS.importBytes, path);
    expect(await sender.post(path, photoForm(trip.id))).toMatchObject({
      status: 429,
      headers: { 'retry-after': '5' },
    });
  });

  it('have room for a whole shift’s photos on weak signals', async () => {
    for (let phone = 0; phone < 40; phone++) await stallUpload(await newcomer(), 500_000);
    expect(await upload(agent)).toBe(201);
  });
});

describe('a long PDF', async () => {
  const PHOTOS = 60;
  const record = `/trips/${trip.id}/record.pdf`;
  const printPass = async (person) => (await person.get(`/trips/${trip.id}/pass.pdf`)).status;
  const fields = { note: 'Damaged pallet', photo_paths: [await addPhoto(trip)] };
  for (let note = 0; note < PHOTOS; note++) {
    await accepted(agent.post('/events', eventFor(trip, 'note', fields)));
  }
  /** Padded, so that a few of them fill a connection's buffers. */
  const heavy = Buffer.concat([await picture().jpeg().toBuffer()], 2_000_000);
  const useHeavyPhotos = () =>
    vi.spyOn(server.deps.photos, 'read').mockImplementation(async () => Readable.from(heavy));

  it('is drawn no faster than it is read, and holds up its own reader alone', async () => {
    const [reader, read] = [await newcomer(), useHeavyPhotos()];
    await stall(reader, 'GET', record);
    const second = await stall(reader, 'GET', record);
    expect(await Promise.all([printPass(reader), printPass(agent)])).toEqual([429, 200]);
    expect(read.mock.calls.length).toBeLessThan(PHOTOS);
    await second.timeOut();
    expect(await printPass(reader)).toBe(200);
  });

  it('starts to arrive at once, and is drawn no further when its reader has gone', async () => {
    const read = useHeavyPhotos();
    const { socket, hangUp } = await stall(agent, 'GET', record);
    await once(socket, 'readable');
    await hangUp();
    await agent.call('HEAD', record);
    // Had either been drawn on, it would have finished before this one.
    await agent.get(record);
    expect(read.mock.calls.length).toBeLessThan(1.5 * PHOTOS);
  });
});

describe('streams', () => {
  const path = `/stream?center=${center.id}`;
  const statusOfNext = async (person) =>
    (await openStream(origin, person, center.id)).reply.statusCode;
  const openAll = (person) =>
    Promise.all(Array.from({ length: LIMITS.streamsPerSession }, () => statusOfNext(person)));

  it('are refused to a session that has its fill, and to no other', async () => {
    const person = await newcomer();
    expect(new Set(await openAll(person))).toEqual(new Set([200]));
    expect([await statusOfNext(person), await statusOfNext(agent)]).toEqual([429, 200]);
  });

  it('give back their turns when their connection closes, pipelined ones too', async () => {
    const person = await newcomer();
    await (await stall(person, 'GET', path, { times: 3 })).hangUp();
    expect(new Set(await openAll(person))).toEqual(new Set([200]));
  });
});
