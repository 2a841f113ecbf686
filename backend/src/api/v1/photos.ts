import { invalidInput, LIMITS } from '@outgate/domain';
import { choiceField, idField } from '@outgate/domain/schemas';
import * as z from 'zod';
import { createLimiter } from '../../core/limiter.ts';
import { PHOTO_SIZES } from '../../core/photoStore.ts';
import { holdSlot } from '../../middlewares/concurrency.ts';
import { readUpload, uploadSize } from '../../middlewares/upload.ts';
import { readPhoto, storePhoto } from '../../services/photos.ts';
import { dataOf, fileOf, type Routes } from '../routes.ts';

const uploadFields = z.object({
  id: idField('Id'),
  trip_id: idField('Trip').optional(),
  center_id: idField('Center').optional().describe('For an event with no trip'),
});

const namedIn = ({ trip_id, center_id, ...others }: Record<string, unknown>) => {
  // Beside a trip, a center is ignored like any other field that the call does not take.
  const { id, ...owner } = uploadFields.parse({
    ...others,
    ...(trip_id ? { trip_id } : { center_id }),
  });
  if (owner.trip_id) return { id, trip_id: owner.trip_id };
  if (owner.center_id) return { id, center_id: owner.center_id };
  throw invalidInput({ trip_id: 'Trip is required' });
};

const receipt = dataOf(z.object({ path: z.string() }));

export const photoRoutes: Routes = async (app) => {
  // Counted in bytes, so there is room for over a hundred of the app's photos on weak signals.
  const uploads = createLimiter({
    capacity: 5 * LIMITS.photoBytes,
    perOwner: 2 * LIMITS.photoBytes,
    message: 'The server is receiving too many photos. Try again shortly',
  });

  app.post(
    '/photos',
    {
      config: { upload: uploadFields },
      schema: {
        summary: 'Store a JPEG, PNG or WebP photo; the same id again stores nothing',
        response: { 200: receipt, 201: receipt },
      },
    },
    async (request, reply) => {
      const cost = uploadSize(request, LIMITS.photoBytes);
      const closed = await holdSlot(uploads, reply, { cost });
      const { fields, bytes } = await readUpload(request, 'A photo', LIMITS.photoBytes);
      const photo = { ...namedIn(fields), bytes };
      const { path, created } = await storePhoto(app.deps, request.caller, photo, closed);
      return reply.code(created ? 201 : 200).send({ data: { path } });
    },
  );

  app.get(
    '/photos/:path',
    {
      schema: {
        summary: 'A stored photo',
        params: z.object({ path: z.string() }),
        querystring: z.object({ size: choiceField('Size', PHOTO_SIZES).default('full') }),
        response: { 200: fileOf('image/jpeg', 'The photo') },
      },
    },
    async ({ caller, params, query }, reply) => {
      const image = await readPhoto(app.deps, caller, params.path, query.size);
      reply.header('cache-control', 'private, max-age=31536000, immutable');
      return reply.type('image/jpeg').send(image);
    },
  );
};
