import { getDistance } from 'geolib';
import { getNameKey } from './names';

/** Two positions this close count as one site: a phone's GPS is rarely better between years. */
export const SITE_RADIUS_M = 30;

export function hasLocation(session) {
  return session.lat !== null;
}

/** Compares the sessions' site names if both have one, and otherwise their positions. */
export function isSameSite(first, second) {
  if (first.siteName && second.siteName) {
    return getNameKey(first.siteName) === getNameKey(second.siteName);
  }
  if (hasLocation(first) && hasLocation(second)) return getDistance(first, second) <= SITE_RADIUS_M;
  return !first.siteName && !second.siteName;
}

/** A session with more to identify its site by is placed first, and others join it. */
function getIdentityRank(session) {
  if (session.siteName) return 0;
  return hasLocation(session) ? 1 : 2;
}

/**
 * Groups one field's `sessions` (newest first) into `{ id, name, sessions }`, most recently tested
 * site first. `id` is that of the site's oldest session, and `name` is null for an unnamed site.
 */
export function groupSessionsBySite(sessions) {
  const rankedSessions = [...sessions].sort(
    (first, second) => getIdentityRank(first) - getIdentityRank(second),
  );
  const groups = [];
  for (const session of rankedSessions) {
    const group = groups.find((members) => members.some((member) => isSameSite(member, session)));
    if (group) group.push(session);
    else groups.push([session]);
  }

  const compareByAge = (first, second) => sessions.indexOf(first) - sessions.indexOf(second);
  return groups
    .map((members) => {
      const siteSessions = [...members].sort(compareByAge);
      return { id: siteSessions.at(-1).id, name: members[0].siteName, sessions: siteSessions };
    })
    .sort((first, second) => compareByAge(first.sessions[0], second.sessions[0]));
}
