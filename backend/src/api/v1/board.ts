import { forBoardKey, hasBoardKey } from '@outgate/domain';
import { boardShape } from '@outgate/domain/records';
import { centerQuery } from '@outgate/domain/schemas';
import * as z from 'zod';
import { readBoard } from '../../services/trips/readBoard.ts';
import { dataOf, type Routes } from '../routes.ts';

// Untyped, because the reply is sent as the text that PostgreSQL wrote.
const response: object = {
  200: dataOf(boardShape),
  304: z.undefined().describe('Nothing has changed since the ETag in If-None-Match'),
};

export const boardRoutes: Routes = async (app) => {
  app.get(
    '/board',
    {
      schema: {
        summary:
          'Open trips, the last 24 hours’ departures, and whatever else is inside or flagged',
        querystring: centerQuery,
        response,
      },
    },
    async ({ caller, query, headers }, reply) => {
      const seenEtags = headers['if-none-match'];
      const { etag, board } = await readBoard(app.deps, caller, query.center, seenEtags);
      reply.header('etag', etag).header('cache-control', 'private, no-cache');
      if (!board) return reply.code(304).send();
      if (hasBoardKey(caller)) return { data: forBoardKey<unknown>('board', JSON.parse(board)) };
      const body = Buffer.from(`{"data":${board}}`);
      return reply.type('application/json; charset=utf-8').send(body);
    },
  );
};
