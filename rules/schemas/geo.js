import * as z from 'zod';
import { insideIndia, optional, pageOf, point, text } from './fields.js';

/** Room for a pasted address. */
export const PLACE_QUERY_LENGTH = 200;

/** `lat` and `lng` only favour places nearby, so a point abroad is no error here. */
export const localityQuery = z.object({
  q: text(PLACE_QUERY_LENGTH),
  lat: optional(point.lat),
  lng: optional(point.lng),
});

export const reverseQuery = z.object(point).check(insideIndia);

export const localityReply = z.object({
  locality: z.string(),
  city: z.string(),
  state: z.string(),
  lat: z.number(),
  lng: z.number(),
});

export const localitiesReply = pageOf(localityReply);
