import { invalidInput, LIMITS, Refusal } from '@outgate/domain';
import type { FastifyRequest } from 'fastify';

interface ReceivedUpload {
  /** Not yet checked: parse them with a schema. */
  fields: Record<string, unknown>;
  bytes: Buffer;
}

const MAX_FIELDS = 8;

/** The most memory that reading an upload can take, going by the length that it declares. */
export const uploadSize = ({ headers }: FastifyRequest, maxBytes: number) =>
  Math.min(Number(headers['content-length'] ?? maxBytes), maxBytes);

/** Reads a multipart body of one file and a few fields, in any order. `what` is like "A photo". */
export const readUpload = async (
  request: FastifyRequest,
  what: string,
  maxBytes: number,
): Promise<ReceivedUpload> => {
  const tooLarge = () =>
    new Refusal('too_large', `${what} can be at most ${maxBytes / 1024 ** 2} MB`);
  if (Number(request.headers['content-length']) > maxBytes + 2 * LIMITS.jsonBytes) throw tooLarge();

  const limits = { files: 1, fileSize: maxBytes, fields: MAX_FIELDS, fieldSize: LIMITS.jsonBytes };
  const fields: ReceivedUpload['fields'] = {};
  let bytes: Buffer | undefined;
  try {
    for await (const part of request.parts({ limits })) {
      if (part.type === 'field') fields[part.fieldname] = part.value;
      else bytes = await part.toBuffer();
    }
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw tooLarge();
    throw invalidInput({ file: 'Send one file, as multipart form data' });
  }
  if (!bytes) throw invalidInput({ file: 'File is required' });
  return { fields, bytes };
};
