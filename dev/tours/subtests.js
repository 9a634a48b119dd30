async function recordGuidance({ t, tapButton, recordState }) {
  await tapButton(t('subtests.guidance'));
  await recordState('guidance');
  await tapButton(t('subtests.backToTest'));
}

export const SUBTEST_TOURS = [
  {
    name: 'general',
    async visitStates(tools) {
      const { t, flows, tapButton, recordState } = tools;
      await flows.openSubtest('general', 'Norrgärdet');
      await recordGuidance(tools);
      await flows.answerGeneralQuestions('1');
      await tapButton(t('common.back'));
      await recordState('question');
      await flows.answerGeneralQuestions('11002111?0');
      await recordState('summary');
      await tapButton(t('common.more'));
      await recordState('menu');
      await tapButton(t('subtests.showResult'));
      await recordState('unfinished-result');
    },
  },
  {
    name: 'structure',
    async visitStates(tools) {
      const { t, flows, tapButton, fillInput, recordState } = tools;
      await flows.openSubtest('structure', 'Norrgärdet');
      await recordGuidance(tools);
      await recordState('no-photo');
      await tapButton(t('structure.takePhoto'));
      await tools.findControl('img', t('structure.canvas')).waitFor();
      await recordState('no-lines');
      await flows.drawTwoLines();
      await recordState('lines');
      await fillInput(t('structure.lineDepth', { number: 2 }), '20');
      await recordState('invalid-depth');
      await fillInput(t('structure.lineDepth', { number: 2 }), '40');
      await flows.describeLayers(['10100', '2', '']);
      await tapButton(t('common.back'));
      await recordState('question');
    },
  },
  {
    name: 'structure-edit',
    query: 'demo',
    async visitStates({ t, tapButton, recordState }) {
      await tapButton('Norrgärdet');
      await tapButton(/\b7\/20/);
      await tapButton(t('sessions.editSubtest', { subtest: t('subtests.names.structure') }));
      await recordState('summary');
      await tapButton(t('structure.changePhoto'));
      await recordState('photo');
    },
  },
  {
    name: 'photo-denied',
    query: 'camera=denied&gallery=denied',
    async visitStates({ t, flows, tapButton, recordState }) {
      await flows.openSubtest('structure', 'Norrgärdet');
      await tapButton(t('structure.takePhoto'));
      await recordState('camera');
      await tapButton(t('structure.choosePhoto'));
      await recordState('both');
    },
  },
  {
    name: 'infiltration',
    async visitStates(tools) {
      const { t, flows, tapButton, tapCheckbox, fillInput, recordState } = tools;
      await flows.openSubtest('infiltration', 'Norrgärdet');
      await recordGuidance(tools);
      await recordState('new-level');
      await tapButton(t('infiltration.typeTime'));
      await fillInput(t('infiltration.minutes'), '40');
      await tapCheckbox(t('infiltration.stillStanding'));
      await fillInput(t('infiltration.inputs.remainingWaterMm'), '40');
      await recordState('invalid');
      await fillInput(t('infiltration.inputs.remainingWaterMm'), '4');
      await recordState('complete');
      await tapButton(t('infiltration.addLevel'));
      await fillInput(t('infiltration.inputs.depthCm'), '25');
      await tapButton(t('infiltration.startTimer'));
      await recordState('running');
      await tapButton(t('common.more'));
      await tapButton(t('subtests.pause'));
      await recordState('continue-test');
    },
  },
];
