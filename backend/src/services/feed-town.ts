import type { Town } from '@lookabout/domain';
import type { QueryExecutor } from '../core/database';
import { findTown } from './town-settings';
import { listUtcOffsets } from './utc-offsets';

export async function loadFeedTown(
  executor: QueryExecutor,
  publicBaseUrl: string,
): Promise<Town | null> {
  const town = await findTown(executor);
  if (!town) return null;

  return {
    name: town.name,
    timeZone: town.timeZone,
    utcOffsets: listUtcOffsets(town.timeZone, new Date().getUTCFullYear()),
    bounds: town.bounds,
    center: town.center,
    operator: {
      name: town.operatorName,
      address: town.operatorAddress,
      phone: town.operatorPhone,
      email: town.operatorEmail,
      website: town.operatorWebsite,
    },
    webGuideUrl: publicBaseUrl,
    privacyPolicyUrl: town.privacyPolicy ? `${publicBaseUrl}/privacy` : null,
    legalNoticeUrl: town.legalNotice ? `${publicBaseUrl}/legal` : null,
  };
}
