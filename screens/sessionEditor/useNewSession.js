import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { getField } from '../../db/fields';
import { listSessions, saveSession, updateSession } from '../../db/sessions';
import { getCurrentTimestamp, getLocalDate } from '../../domain/dates';
import { createSessionFormSchema } from '../../domain/schemas/forms';
import { SUBTESTS } from '../../domain/subtests';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import { useWrite } from '../../hooks/useWrite';
import { useServices } from '../../providers/services';
import { useGpsFix } from './useGpsFix';

async function readEditorData(sql, fieldId) {
  const field = await getField(sql, fieldId);
  return field && { field, sessions: await listSessions(sql, fieldId) };
}

export function useNewSessionQuery(fieldId) {
  return useScreenQuery(readEditorData, fieldId, { isSnapshot: true });
}

function convertToLocation({ position }) {
  if (!position) return { lat: null, lng: null, locationAccuracyM: null, locationSource: 'none' };
  const { lat, lng, accuracyM } = position;
  return { lat, lng, locationAccuracyM: accuracyM, locationSource: 'gps' };
}

export function useNewSession(field) {
  const navigation = useNavigation();
  const { generateUuid } = useServices();
  const runWrite = useWrite();
  const { fix, fixPromise } = useGpsFix();
  const [id] = useState(generateUuid);
  const { form, releaseGuard } = useEditorForm(createSessionFormSchema(), {
    date: getLocalDate(),
    selectedSubtests: SUBTESTS,
    siteName: '',
    crop: field.crop ?? '',
    soilMoisture: null,
    notes: '',
  });

  /** The test starts without waiting for the GPS; a position that arrives later is added. */
  async function saveLatePosition() {
    const lateFix = await fixPromise;
    if (lateFix.position)
      await runWrite((sql) => updateSession(sql, id, convertToLocation(lateFix)));
  }

  const handleStart = form.handleSubmit((values) => {
    const createdAt = getCurrentTimestamp();
    const session = {
      ...values,
      ...convertToLocation(fix),
      id,
      fieldId: field.id,
      createdAt,
      updatedAt: createdAt,
    };
    return runWrite(
      (sql) => saveSession(sql, session),
      async () => {
        releaseGuard();
        navigation.replace('Subtest', { sessionId: id, subtest: values.selectedSubtests[0] });
        if (fix.status === 'searching') await saveLatePosition();
      },
    );
  });

  return { form, fix, handleStart };
}
