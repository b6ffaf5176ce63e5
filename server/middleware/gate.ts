import type { Request } from 'express';

import type { Endpoint } from '@shared/contract/endpoint';
import { serviceApi } from '@shared/contract/service';

import { unauthorized } from '../refusal';
import type { Services } from '../services';
import { addressOf } from './address';

/** Zero is no limit. */
export interface RequestsPerMinute {
  /** For each passenger and each driver. */
  caller: number;
  /** For calls that name nobody. Signed-in passengers behind one carrier's address never count against it. */
  address: number;
}

/** Gives the id of whoever holds `token`, empty if the endpoint is open to all. Refuses a stranger and a flood. */
export type Gate = (endpoint: Endpoint, token: string, request: Request) => Promise<string>;

/** Decoding a photo is dear, so it counts as this many requests. */
const UPLOAD_COST = 100;

export function createGate({ identify, rateLimits }: Services, limits?: RequestsPerMinute): Gate {
  return async (endpoint, token, request) => {
    const { role, upload } = endpoint;
    const callerId = role === 'anyone' ? '' : token ? await identify[role](token) : null;
    if (callerId && role !== 'admin' && limits?.caller) {
      await rateLimits.spend(callerId, upload ? UPLOAD_COST : 1, limits.caller);
    } else if (!callerId && endpoint !== serviceApi.health && limits?.address) {
      await rateLimits.spend(`address ${addressOf(request)}`, 1, limits.address);
    }
    if (callerId === null) throw unauthorized();
    return callerId;
  };
}
