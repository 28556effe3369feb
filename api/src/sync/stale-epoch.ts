import { ApiError } from '../http/errors';

export const staleEpoch = (epoch: string): ApiError =>
  new ApiError('stale_epoch', 'The server was restored from a backup. Sync again from the start.', { epoch });
