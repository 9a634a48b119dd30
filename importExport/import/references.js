import { listFields } from '../../db/fields';
import { getOwnerIds } from '../../db/importRows';
import { InvalidRecordError } from '../errors';

const collectIds = (records, property = 'id') => new Set(records.map((record) => record[property]));

function assertReferences(records, { section, property, targetIds, rule }) {
  const record = records.find((candidate) => !targetIds.has(candidate[property]));
  if (record) throw new InvalidRecordError({ rule, section, record });
}

/** Throws if a part of a result belongs to a session or a photo that `sections` lacks. */
export function assertResultReferences(sections) {
  const toSession = {
    rule: 'missingSession',
    property: 'sessionId',
    targetIds: collectIds(sections.sessions),
  };
  const references = {
    'answers.general': toSession,
    infiltration: toSession,
    photos: toSession,
    'answers.layer': {
      rule: 'missingPhoto',
      property: 'sessionId',
      targetIds: collectIds(sections.photos, 'sessionId'),
    },
    layers: { rule: 'missingPhoto', property: 'photoId', targetIds: collectIds(sections.photos) },
  };
  for (const [section, reference] of Object.entries(references)) {
    assertReferences(sections[section], { section, ...reference });
  }
}

/** Returns `{ ownerId, record }` for each record that a field or a session owns, by section. */
function listOwnedRecords({ sessions, actionItems }) {
  const pairWithField = (record) => ({ ownerId: record.fieldId, record });
  const pairWithSessions = (getRecords) =>
    sessions.flatMap(({ id, results }) =>
      (getRecords(results) ?? []).map((record) => ({ ownerId: id, record })),
    );
  return {
    sessions: sessions.map(pairWithField),
    actionItems: actionItems.map(pairWithField),
    photos: pairWithSessions(({ structure }) => structure && [structure.photo]),
    layers: pairWithSessions(({ structure }) => structure?.lines),
    infiltration: pairWithSessions(({ infiltration }) => infiltration?.levels),
  };
}

/**
 * Throws if a record belongs to a field that is neither in `contents` nor stored, or if its id is
 * stored under another field or session.
 */
export async function assertStoredReferences(sql, contents) {
  const targetIds = collectIds([...contents.fields, ...(await listFields(sql))]);
  const toField = { rule: 'missingField', property: 'fieldId', targetIds };
  for (const section of ['sessions', 'actionItems']) {
    assertReferences(contents[section], { section, ...toField });
  }

  for (const [section, ownedRecords] of Object.entries(listOwnedRecords(contents))) {
    const ids = ownedRecords.map(({ record }) => record.id);
    const storedOwnerIds = await getOwnerIds(sql, section, ids);
    const conflict = ownedRecords.find(
      ({ ownerId, record }) => (storedOwnerIds.get(record.id) ?? ownerId) !== ownerId,
    );
    if (conflict) throw new InvalidRecordError({ rule: 'idInUse', section, ...conflict });
  }
}
