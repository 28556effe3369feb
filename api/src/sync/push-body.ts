import { API_LIMITS } from '@journal/core';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../http/errors';

const [QUOTE, BACKSLASH, COMMA, COLON, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] =
  Buffer.from('"\\,:[]{}');
const { pushItems, pushNesting, pushLayouts } = API_LIMITS;

const hashWith = (hash: number, more: number): number => Math.imul(hash ^ more, 0x01000193);

/** Counts the JSON's values, levels and layouts without building any of them. */
function isWithinLimits(json: Buffer): boolean {
  const layouts = new Set<number>();
  const enclosing: number[] = [];
  let [items, layout, text] = [0, 0, 0];
  for (let at = 0; at < json.length; at++) {
    const byte = json[at];
    if (byte === QUOTE) {
      for (text = 1, at++; at < json.length && json[at] !== QUOTE; at++) {
        if (json[at] === BACKSLASH) at++;
        text = hashWith(text, json[at]!);
      }
    } else if (byte === COLON) {
      layout = hashWith(layout, text);
      if (layouts.add(layout).size > pushLayouts) return false;
    } else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
      items++;
      if (enclosing.push(layout) > pushNesting) return false;
      layout = 0;
    } else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) layout = enclosing.pop() ?? 0;
    else if (byte === COMMA) items++;
  }
  return items <= pushItems;
}

/**
 * Records are stored unread, so a body within the size limit could hold millions of empty objects, or objects that
 * each have fields of their own, whose parsing would stall every other user; or nesting that would overflow the stack
 * of whoever writes it out.
 */
export function limitJsonShape(scope: FastifyInstance): void {
  const parse = scope.getDefaultJsonParser('error', 'error');
  const limits = `A push may hold ${pushItems} JSON values, nested ${pushNesting} deep, in ${pushLayouts} layouts of fields.`;
  scope.addContentTypeParser<Buffer>('application/json', { parseAs: 'buffer' }, (request, body, done) => {
    if (isWithinLimits(body)) setImmediate(() => parse(request, body.toString(), done));
    else done(new ApiError('too_large', limits));
  });
}
