import { getDistance } from 'geolib';
import { findMinimum } from './collections';
import { getNameKey } from './names';

/** Two positions this close count as one site: a phone's GPS is rarely better between years. */
const SITE_RADIUS_M = 30;
/** Slightly more than `SITE_RADIUS_M`, in degrees of latitude. */
const SITE_RADIUS_DEGREES = 0.0003;

export function hasLocation(session) {
  return session.lat !== null;
}

function isWithinSiteRadius(first, second) {
  // The first test spares a large map thousands of distance calculations.
  return (
    Math.abs(first.lat - second.lat) < SITE_RADIUS_DEGREES &&
    getDistance(first, second) <= SITE_RADIUS_M
  );
}

/** Compares the sessions' site names if both have one, and otherwise their positions. */
export function isSameSite(first, second) {
  if (first.siteName && second.siteName) {
    return getNameKey(first.siteName) === getNameKey(second.siteName);
  }
  if (hasLocation(first) && hasLocation(second)) return isWithinSiteRadius(first, second);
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

/**
 * Merges one field's `sessionGroups` (newest first) into the sites of the map. Each has the id and
 * position of its newest session, its latest verdict and its `groupIds`. A name that is used at two
 * positions gives two sites, so that every session can be found where it was dug.
 */
export function mergeIntoSites(sessionGroups) {
  const sites = [];
  for (const group of sessionGroups) {
    const site = sites.find(
      (other) => isWithinSiteRadius(other, group) && isSameSite(other, group),
    );
    if (site) {
      site.groupIds.push(group.id);
      site.siteName ??= group.siteName;
      site.verdict ??= group.verdict;
      site.unknownCount ??= group.unknownCount;
    } else {
      sites.push({ ...group, groupIds: [group.id] });
    }
  }
  return sites;
}

/** Returns `{ site, distanceM }` for the one of `sites` nearest to `position`, or undefined. */
export function findNearestSite(sites, position) {
  const candidates = sites.map((site) => ({ site, distanceM: getDistance(site, position) }));
  return findMinimum(candidates, (candidate) => candidate.distanceM);
}

/** Returns the name of the nearest named site of `sessions` that `location` is at, or null. */
export function suggestSiteName(sessions, location) {
  if (!hasLocation(location)) return null;
  const namedSessions = sessions.filter((session) => session.siteName && hasLocation(session));
  const nearest = findNearestSite(namedSessions, location);
  return nearest && nearest.distanceM <= SITE_RADIUS_M ? nearest.site.siteName : null;
}
