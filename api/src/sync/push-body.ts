import { API_LIMITS } from '@journal/core';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../http/errors';

const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = Buffer.from('"\\,[]{}');

/** Roughly how many values the JSON holds, and how deeply they nest, without building any of them. */
function shapeOf(json: Buffer): { items: number; nesting: number } {
  let [items, nesting, depth] = [0, 0, 0];
  for (let at = 0; at < json.length; at++) {
    const byte = json[at];
    if (byte === QUOTE) {
      for (at++; at < json.length && json[at] !== QUOTE; at++) if (json[at] === BACKSLASH) at++;
    } else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
      items++;
      nesting = Math.max(nesting, ++depth);
    } else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) depth--;
    else if (byte === COMMA) items++;
  }
  return { items, nesting };
}

/**
 * Records are stored unread, so a body within the size limit could hold millions of empty objects, whose
 * parsing would stall every other user, or nesting that would overflow the stack of whoever writes it out.
 */
export function limitJsonShape(scope: FastifyInstance): void {
  const { pushItems, pushNesting } = API_LIMITS;
  const parse = scope.getDefaultJsonParser('error', 'error');
  scope.addContentTypeParser<Buffer>('application/json', { parseAs: 'buffer' }, (request, body, done) => {
    const { items, nesting } = shapeOf(body);
    if (items > pushItems || nesting > pushNesting) {
      done(
        new ApiError('too_large', `A push may hold ${pushItems} JSON values, nested ${pushNesting} deep.`),
      );
    } else setImmediate(() => parse(request, body.toString(), done));
  });
}
