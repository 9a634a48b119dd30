// SQL fragments about the row of `sessions` in the enclosing query.

export const NEWEST_FIRST =
  'ORDER BY sessions.date DESC, sessions.createdAt DESC, sessions.id DESC';

/** Whether the session has a saved result, by subtest. */
export const HAS_RESULT = {
  general: 'sessions.id IN (SELECT sessionId FROM generalResults)',
  structure: 'sessions.id IN (SELECT sessionId FROM profilePhotos)',
  infiltration: 'sessions.id IN (SELECT sessionId FROM infiltrationLevels)',
};

/** A JSON array of the subtests that have a draft. */
export const DRAFT_SUBTESTS = `(
  SELECT json_group_array(subtest) FROM subtestDrafts WHERE sessionId = sessions.id
)`;

/** A JSON array of the selected subtests that have a draft or lack a result, in opening order. */
export const OPEN_SUBTESTS = `(
  SELECT json_group_array(selected.value) FROM json_each(sessions.selectedSubtests) AS selected
  WHERE (sessions.id, selected.value) IN (SELECT sessionId, subtest FROM subtestDrafts)
    OR NOT CASE selected.value
      WHEN 'general' THEN ${HAS_RESULT.general}
      WHEN 'structure' THEN ${HAS_RESULT.structure}
      WHEN 'infiltration' THEN ${HAS_RESULT.infiltration}
    END
)`;
