export const FAULT_TOURS = [
  ...['unopenable', 'newer'].map((mode) => ({
    name: `database-${mode}`,
    query: `database=${mode}`,
    visitStates: ({ recordState }) => recordState('recovery'),
  })),
  {
    name: 'read-faults',
    async visitStates({ t, flows, tapButton, setDatabaseFault, recordState }) {
      await flows.addField('Norrgärdet');
      await tapButton('Norrgärdet');
      await setDatabaseFault('unreadable');
      await tapButton(t('sessions.new'));
      await recordState('error');
      await setDatabaseFault('stalled');
      await tapButton(t('common.tryAgain'));
      await recordState('loading');
    },
  },
  {
    name: 'write-faults',
    async visitStates({ t, flows, tapButton, fillInput, setDatabaseFault, recordState }) {
      await flows.openSubtest('infiltration', 'Norrgärdet');
      await tapButton(t('infiltration.typeTime'));
      await setDatabaseFault('full');
      await fillInput(t('infiltration.minutes'), '40');
      await recordState('draft');
      await tapButton(t('common.save'));
      await recordState('save');
    },
  },
];
