// SQL fragments about the row of `sessions` in the enclosing query.

export const NEWEST_FIRST =
  'ORDER BY sessions.date DESC, sessions.createdAt DESC, sessions.id DESC';

/** A JSON array of the subtests that have a draft. */
export const DRAFT_SUBTESTS = `(
  SELECT json_group_array(subtest) FROM subtestDrafts WHERE sessionId = sessions.id
)`;

/** A JSON array of the selected subtests that have a draft or lack a result, in opening order. */
export const OPEN_SUBTESTS = `(
  SELECT json_group_array(selected.value) FROM json_each(sessions.selectedSubtests) AS selected
  WHERE (sessions.id, selected.value) IN (SELECT sessionId, subtest FROM subtestDrafts)
    OR NOT CASE selected.value
      WHEN 'general' THEN sessions.id IN (SELECT sessionId FROM generalResults)
      WHEN 'structure' THEN sessions.id IN (SELECT sessionId FROM profilePhotos)
      WHEN 'infiltration' THEN sessions.id IN (SELECT sessionId FROM infiltrationLevels)
    END
)`;
