import { z } from 'zod';

import { MAX_URL_LENGTH } from '@/constants/limits';

/** Matches `https://example.com` and `HTTP://example.com/a`; rejects `javascript:void(0)`. */
const HTTP_URL_PATTERN = /^https?:\/\/[^\s/]/i;

/** The largest value that `new Date()` accepts. */
const MAX_TIMESTAMP_MS = 8.64e15;

export const idSchema = z.string().min(1);

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP_MS);

export const positionSchema = z.int().min(0);

export const httpUrlSchema = z.string().max(MAX_URL_LENGTH).regex(HTTP_URL_PATTERN);
