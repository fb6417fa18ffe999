import type { ServerProfile } from '../../types/profile';
import { formatLogin } from './formatAddress';

/** The profiles whose name or login contains `query`. */
export function filterProfiles(profiles: ServerProfile[], query: string): ServerProfile[] {
  const searchText = query.trim().toLowerCase();
  return profiles.filter((profile) =>
    `${profile.name} ${formatLogin(profile)}`.toLowerCase().includes(searchText),
  );
}
