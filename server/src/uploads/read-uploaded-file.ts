import type {} from '@fastify/multipart';
import { LIMITS, Refusal } from '@kerbside/core';
import type { FastifyRequest } from 'fastify';

const BYTES_PER_MB = 1024 * 1024;

/** Returns the bytes of the request's first multipart file. */
export async function readUploadedFile(request: FastifyRequest): Promise<Buffer> {
  try {
    const limits = { fileSize: LIMITS.uploadBytes, files: 1, fields: 5, fieldSize: 1024 };
    const file = await request.file({ limits });
    if (file) return await file.toBuffer();
  } catch (error) {
    // Any other error here is a malformed or interrupted body.
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new Refusal(
        'too_large',
        `Choose a photo under ${LIMITS.uploadBytes / BYTES_PER_MB} MB`,
        'file',
      );
    }
  }
  throw new Refusal('invalid_input', 'The photo did not arrive. Try again', 'file');
}
